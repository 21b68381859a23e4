import type { Tone } from '@/design/palette';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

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
