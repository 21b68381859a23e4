import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/design/palette';

interface SettingsLinkProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  accessibilityLabel?: string;
  onPress(): void;
}

export function SettingsLink({ icon, tone, ...rowProps }: SettingsLinkProps) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={40} />} {...rowProps} />;
}
