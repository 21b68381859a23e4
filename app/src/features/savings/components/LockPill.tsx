import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

export function LockPill({ isLocked }: { isLocked: boolean }) {
  const { t } = useLocale();
  if (isLocked) return <Pill tone="warning" icon="lock-closed" label={t('savings.locked')} />;
  return <Pill icon="lock-open-outline" label={t('savings.unlocked')} />;
}
