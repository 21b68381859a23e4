import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';

interface LockableRowProps {
  icon: IconName;
  title: string;
  isLocked: boolean;
  onPress(): void;
}

/** An action that the savings lock blocks. While locked, it stays visible and states the reason. */
export function LockableRow({ icon, title, isLocked, onPress }: LockableRowProps) {
  const { t } = useLocale();
  if (!isLocked) return <ListRow leading={<IconTile icon={icon} />} title={title} onPress={onPress} />;
  return (
    <ListRow
      leading={<IconTile icon="lock-closed" tone="warning" />}
      title={title}
      subtitle={t('refusals.savingsLocked')}
    />
  );
}
