import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Replaces a screen whose member was removed, or that needs parent rights the viewer lacks. */
export function SavingsUnavailable({ title }: { title: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { hasParentRights } = useViewer();
  return (
    <ScreenFrame title={title}>
      <EmptyState
        icon={hasParentRights ? 'search' : 'lock-closed'}
        title={t('savings.unavailable')}
        message={t(hasParentRights ? 'refusals.notFound' : 'refusals.parentRequired')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </ScreenFrame>
  );
}
