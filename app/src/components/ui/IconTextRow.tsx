import { Row } from '@/components/layout/Row';
import type { Tone } from '@/design/palette';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** One sentence of a list of steps or consequences. */
export function IconTextRow({ icon, tone, text }: { icon: IconName; tone?: Tone; text: string }) {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} size={36} />
      <AppText>{text}</AppText>
    </Row>
  );
}
