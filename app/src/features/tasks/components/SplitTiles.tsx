import { splitReward } from '@kaurimi/core/rules/split';

import { Row } from '@/components/layout/Row';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { StatTile } from '@/components/ui/StatTile';
import { BUCKET_TONES } from '@/design/bucketTones';
import { useLocale } from '@/lib/i18n/useLocale';

/** Previews how a reward is split, with the rule that the server pays with. */
export function SplitTiles({ coins, savePercent }: { coins: number; savePercent: number }) {
  const { t, formatPercent } = useLocale();
  const { spendable, savings } = splitReward(coins, savePercent);
  return (
    <Row gap="sm" align="stretch" wrap>
      <StatTile label={t('common.bucket.spendable')} tone={BUCKET_TONES.spendable}>
        <CoinAmount coins={spendable} variant="title" isSigned />
      </StatTile>
      <StatTile
        label={t('tasks.split.savedPercent', { percent: formatPercent(savePercent) })}
        tone={BUCKET_TONES.savings}
      >
        <CoinAmount coins={savings} variant="title" isSigned />
      </StatTile>
    </Row>
  );
}
