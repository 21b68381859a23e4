import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/lib/i18n/useLocale';

const MARKER_SIZE = 36;

interface SetupStepProps {
  stepNumber: number;
  isDone: boolean;
  message: string;
  action: ButtonProps;
}

export function SetupStep({ stepNumber, isDone, message, action }: SetupStepProps) {
  const { formatNumber } = useLocale();
  return (
    <Row align={isDone ? 'center' : 'flex-start'}>
      {isDone ? (
        <IconTile icon="checkmark" tone="good" size={MARKER_SIZE} />
      ) : (
        <Tile tone="accent" size={MARKER_SIZE}>
          <AppText variant="heading" tone="accent" allowFontScaling={false}>
            {formatNumber(stepNumber)}
          </AppText>
        </Tile>
      )}
      <Column gap="sm" grow>
        <AppText color="secondary">{message}</AppText>
        {!isDone && <Button {...action} />}
      </Column>
    </Row>
  );
}
