import { CenteredPage } from '@/components/layout/CenteredPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';

export function InsecureServerScreen() {
  const { t } = useLocale();
  return (
    <CenteredPage>
      <EmptyState
        icon="lock-open"
        tone="danger"
        title={t('common.insecureServer.title')}
        message={t('common.insecureServer.message')}
      />
    </CenteredPage>
  );
}
