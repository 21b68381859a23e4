import type { Tone } from '@/design/palette';

import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

export function IconTile({
  icon,
  size = 44,
  tone = 'accent',
}: {
  icon: IconName;
  size?: number;
  tone?: Tone;
}) {
  return (
    <Tile size={size} tone={tone}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </Tile>
  );
}
