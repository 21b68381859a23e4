import type { RewardSplit } from '@kaurimi/core/rules/split';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { BUCKET_TONES } from '@/design/bucketTones';
import { playSuccessHaptic } from '@/lib/haptics';
import { useLocale } from '@/lib/i18n/useLocale';

import { Jar, JAR_CAPACITY, type JarBucket } from './Jar';

const BUCKETS: JarBucket[] = ['spendable', 'savings'];

/** On mount, drops coins into the two jars in proportion to `split`, with a haptic tap. */
export function RewardJars({ split }: { split: RewardSplit }) {
  const { t, formatNumber } = useLocale();
  const totalCoins = split.spendable + split.savings;
  const getCoinCount = (coins: number) => Math.min(coins, Math.ceil((coins / totalCoins) * JAR_CAPACITY));
  useEffect(() => playSuccessHaptic(), []);
  return (
    <Row accessible role="img" aria-label={t('tasks.split.both', { ...split })} gap="sm" wrap>
      {BUCKETS.map((bucket) => (
        <Row key={bucket} gap="sm" style={styles.bucket}>
          <Jar bucket={bucket} coinCount={getCoinCount(split[bucket])} width={60} isAnimated />
          <Column gap="xxs">
            <AppText variant="title" tone={BUCKET_TONES[bucket]}>
              {`+${formatNumber(split[bucket])}`}
            </AppText>
            <AppText variant="captionStrong" tone={BUCKET_TONES[bucket]}>
              {t(`common.bucket.${bucket}`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bucket: { flexGrow: 1 } });
