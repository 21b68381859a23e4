import type { Member } from '@kaurimi/core/api/members';
import { Fragment } from 'react';

import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { MemberBalanceRow } from './MemberBalanceRow';

function calculateTotalCoins({ spendable, held, savings, goalBalance }: Member): number {
  return spendable + held + savings + goalBalance;
}

export function FamilyBalancesCard() {
  const { t, formatCoinValue } = useLocale();
  const { family, members } = useOverview();
  const owedCoins = members.reduce((sum, member) => sum + calculateTotalCoins(member), 0);
  const earners = members.filter((member) => !member.hasParentRights);
  const parents = members.filter((member) => member.hasParentRights);
  return (
    <Card overline={t('navigation.sections.family')} title={t('approvals.balances.title')}>
      {[...earners, ...parents].map((member, index) => (
        <Fragment key={member.id}>
          {index > 0 && <Separator />}
          <MemberBalanceRow member={member} />
        </Fragment>
      ))}
      <Row>
        <StatTile
          label={t('approvals.balances.owed')}
          note={t('approvals.balances.owedNote', { count: owedCoins })}
        >
          <PulseOnChange value={owedCoins}>
            <AppText variant="title">{formatCoinValue(owedCoins, family)}</AppText>
          </PulseOnChange>
        </StatTile>
      </Row>
    </Card>
  );
}
