import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

export function MoneyPreview({ coins }: { coins: number }) {
  const { t, formatCoinValue, formatMoney, formatNumber } = useLocale();
  const family = useFamily();
  const rateNote = t('cashouts.form.rate', {
    count: family.coinRate,
    rate: formatNumber(family.coinRate),
    money: formatMoney('1.00', family.currencyCode),
  });
  return (
    <Row>
      <StatTile tone="good" label={t('cashouts.form.moneyValue')} note={rateNote}>
        <AppText variant="display" aria-live="polite">
          {formatCoinValue(coins, family)}
        </AppText>
      </StatTile>
    </Row>
  );
}
