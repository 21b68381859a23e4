import { useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Sheet } from '@/components/layout/Sheet';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { HomeGoalsCard } from '@/features/goals/components/HomeGoalsCard';
import { useLocale } from '@/lib/i18n/useLocale';
import { useManagedMember } from '@/lib/session/useManagedMember';
import type { ScreenProps } from '@/navigation/types';

import { AdjustmentForm, type AdjustmentType } from '../components/AdjustmentForm';
import { MemberBalancesCard } from '../components/MemberBalancesCard';
import { MemberLinksCard } from '../components/MemberLinksCard';
import { MemberTasksCard } from '../components/MemberTasksCard';
import { PauseNotices } from '../components/PauseNotices';
import { WeekGridCard } from '../components/WeekGridCard';

export function MemberOverviewScreen({ route }: ScreenProps<'MemberOverview'>) {
  const { t } = useLocale();
  const member = useManagedMember(route.params?.memberId);
  const [adjustmentType, setAdjustmentType] = useState<AdjustmentType | null>(null);
  if (!member) return <UnavailableFrame title={t('approvals.balances.title')} />;

  return (
    <ScreenFrame
      title={member.name}
      subtitle={t(`common.role.${member.role}`)}
      footer={
        <ActionButtons
          primary={{ label: t('approvals.adjustment.bonus.open'), onPress: () => setAdjustmentType('bonus') }}
          secondary={{
            label: t('approvals.adjustment.deduction.open'),
            onPress: () => setAdjustmentType('deduction'),
          }}
        />
      }
    >
      <PauseNotices memberId={member.id} />
      <MemberBalancesCard member={member} />
      <MemberTasksCard member={member} />
      <WeekGridCard memberId={member.id} />
      <HomeGoalsCard memberId={member.id} />
      <MemberLinksCard memberId={member.id} />
      {adjustmentType && (
        <Sheet
          title={t(`approvals.adjustment.${adjustmentType}.title`, { name: member.name })}
          description={t('approvals.adjustment.description')}
          onClose={() => setAdjustmentType(null)}
        >
          <AdjustmentForm member={member} type={adjustmentType} onSaved={() => setAdjustmentType(null)} />
        </Sheet>
      )}
    </ScreenFrame>
  );
}
