import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/design/palette';

/** One sentence of a list of steps or consequences. */
export function IconTextRow({ icon, tone, text }: { icon: IconName; tone?: Tone; text: string }) {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} size={36} />
      <AppText>{text}</AppText>
    </Row>
  );
}
