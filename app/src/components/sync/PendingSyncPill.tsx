import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

export function PendingSyncPill() {
  const { t } = useLocale();
  return <Pill icon="cloud-upload-outline" label={t('sync.pending')} />;
}
