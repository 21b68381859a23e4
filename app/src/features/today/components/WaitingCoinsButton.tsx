import { memo } from 'react';

import { Column } from '@/components/layout/Column';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { IconTile } from '@/components/ui/IconTile';
import { useLocale } from '@/lib/i18n/useLocale';

import { ShortcutTile } from './ShortcutTile';

interface WaitingCoinsButtonProps {
  coins: number;
  onPress(): void;
}

export const WaitingCoinsButton = memo(function WaitingCoinsButton({
  coins,
  onPress,
}: WaitingCoinsButtonProps) {
  const { t } = useLocale();
  return (
    <ShortcutTile label={t('today.waiting.label', { count: coins })} onPress={onPress}>
      <IconTile icon="hourglass" tone={coins > 0 ? 'warning' : 'neutral'} size={42} />
      <Column gap="xxs" grow>
        <AppText variant="captionStrong" color="secondary">
          {t('today.waiting.short')}
        </AppText>
        <PulseOnChange value={coins}>
          <CoinAmount coins={coins} variant="heading" />
        </PulseOnChange>
      </Column>
    </ShortcutTile>
  );
});
