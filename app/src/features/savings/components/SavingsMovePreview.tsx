import { calculateMemberInterest } from '@kaurimi/core/rules/interest';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { BUCKET_TONES } from '@/design/bucketTones';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

interface SavingsMovePreviewProps {
  spendable: number;
  savings: number;
  /** false until a valid amount is entered. */
  isChanged: boolean;
}

export function SavingsMovePreview({ spendable, savings, isChanged }: SavingsMovePreviewProps) {
  const { t } = useLocale();
  const viewer = useViewer();
  const interestNote = t('savings.move.nextInterest', {
    count: calculateMemberInterest({ ...viewer, savings }),
  });
  return (
    <Column gap="sm">
      <AppText variant="captionStrong">{t(isChanged ? 'savings.move.after' : 'savings.move.before')}</AppText>
      <Row gap="sm" align="stretch" wrap>
        <StatTile label={t('common.bucket.spendable')} tone={BUCKET_TONES.spendable}>
          <CoinAmount coins={spendable} variant="heading" />
        </StatTile>
        <StatTile
          label={t('common.bucket.savings')}
          tone={BUCKET_TONES.savings}
          note={viewer.interestBasisPoints > 0 ? interestNote : undefined}
        >
          <CoinAmount coins={savings} variant="heading" />
        </StatTile>
      </Row>
      {viewer.savingsLocked && (
        <Notice tone="warning" icon="lock-closed" message={t('savings.balance.lockedHint')} />
      )}
    </Column>
  );
}
