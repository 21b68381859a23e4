import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { CardHeading, type CardHeadingProps } from '@/components/ui/CardHeading';

import { Medal } from './Medal';

export function MedalHeading({ emoji, ...headingProps }: CardHeadingProps & { emoji: string }) {
  return (
    <Row>
      <Medal emoji={emoji} size={76} />
      <Column grow>
        <CardHeading {...headingProps} />
      </Column>
    </Row>
  );
}
