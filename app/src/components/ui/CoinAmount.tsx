import { StyleSheet, View } from 'react-native';

import { space } from '@/design/metrics';
import { getTextStyle, type TextVariant } from '@/design/textStyles';
import { useLocale } from '@/lib/i18n/useLocale';

import { AppText, type TextColor } from './AppText';
import { Coin } from './Coin';

interface CoinAmountProps {
  coins: number;
  variant?: TextVariant;
  color?: TextColor;
  /** Shows "+" before a positive amount. */
  isSigned?: boolean;
}

export function CoinAmount({ coins, variant = 'bodyStrong', color, isSigned }: CoinAmountProps) {
  const { t, formatNumber, language } = useLocale();
  const sign = isSigned && coins > 0 ? '+' : '';
  return (
    <View accessible role="img" aria-label={sign + t('common.coins', { count: coins })} style={styles.amount}>
      <Coin size={getTextStyle(variant, language).fontSize + 2} />
      <AppText variant={variant} color={color}>
        {sign + formatNumber(coins)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ amount: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
