import type { Member } from '@kaurimi/core/api/members';
import type { PropsWithChildren } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { BUCKET_TONES } from '@/design/bucketTones';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { LockPill } from './LockPill';

/** `children` is shown below the savings balance. */
export function SavingsBalanceCard({ member, children }: PropsWithChildren<{ member: Member }>) {
  const { t, formatCoinValue, formatPercent } = useLocale();
  const family = useFamily();
  return (
    <Card overline={t('savings.balance.title')} trailing={<LockPill isLocked={member.savingsLocked} />}>
      <Column role="group" aria-label={t('savings.balance.title')} gap="xxs">
        <PulseOnChange value={member.savings}>
          <CoinAmount coins={member.savings} variant="hero" />
        </PulseOnChange>
        <AppText color="secondary">
          {t('savings.balance.worth', { money: formatCoinValue(member.savings, family) })}
        </AppText>
      </Column>
      {children}
      <Row gap="sm" align="stretch" wrap>
        <StatTile label={t('common.bucket.spendable')} tone={BUCKET_TONES.spendable}>
          <CoinAmount coins={member.spendable} variant="heading" />
        </StatTile>
        <StatTile label={t('common.bucket.goal')} tone={BUCKET_TONES.goal}>
          <CoinAmount coins={member.goalBalance} variant="heading" />
        </StatTile>
      </Row>
      {member.savePercent > 0 && (
        <AppText variant="caption" color="secondary">
          {t('savings.balance.autoSave', { percent: formatPercent(member.savePercent) })}
        </AppText>
      )}
      {member.savingsLocked && (
        <Notice tone="neutral" icon="lock-closed" message={t('savings.balance.lockedHint')} />
      )}
    </Card>
  );
}
