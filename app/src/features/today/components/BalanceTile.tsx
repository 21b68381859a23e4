import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { StatTile } from '@/components/ui/StatTile';
import { BUCKET_TONES } from '@/design/bucketTones';
import { useLocale } from '@/lib/i18n/useLocale';

import { Jar, type JarBucket } from './Jar';

/** The jar gains one coin at each of these balances. */
const JAR_FILL_THRESHOLDS = [1, 5, 10, 25, 50, 100, 250, 500];
/** Larger balances do not fit half of a 360-point screen at display size. */
const MAX_DISPLAY_SIZE_COINS = 999_999;

interface BalanceTileProps {
  bucket: JarBucket;
  coins: number;
  note?: string;
}

export function BalanceTile({ bucket, coins, note }: BalanceTileProps) {
  const { t, formatNumber } = useLocale();
  const coinCount = JAR_FILL_THRESHOLDS.filter((threshold) => coins >= threshold).length;
  return (
    <StatTile label={t(`common.bucket.${bucket}`)} tone={BUCKET_TONES[bucket]} note={note}>
      <PulseOnChange value={coins}>
        <Row accessible role="img" aria-label={t('common.coins', { count: coins })} gap="sm" wrap>
          <Jar bucket={bucket} coinCount={coinCount} width={38} />
          <AppText variant={coins > MAX_DISPLAY_SIZE_COINS ? 'heading' : 'display'}>
            {formatNumber(coins)}
          </AppText>
        </Row>
      </PulseOnChange>
    </StatTile>
  );
}
