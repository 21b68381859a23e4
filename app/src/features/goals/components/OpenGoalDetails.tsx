import type { Goal } from '@kaurimi/core/api/goals';
import { canManageGoal } from '@kaurimi/core/rules/goals';
import { canSpendCoinsOf } from '@kaurimi/core/rules/members';

import { MemberChoice } from '@/components/form/MemberChoice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles, useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { formatSaverNames } from '../formatSaverNames';
import { useGoalPhase } from '../useGoalPhase';
import { useGoalSaver } from '../useGoalSaver';
import { DepositActions } from './DepositActions';
import { ForecastCard } from './ForecastCard';
import { GoalCelebration } from './GoalCelebration';
import { GoalOptionsCard } from './GoalOptionsCard';
import { GoalProgressCard } from './GoalProgressCard';
import { QuickDepositButtons } from './QuickDepositButtons';
import { RedeemButton } from './RedeemButton';
import { RedemptionNotice } from './RedemptionNotice';
import { TaskDistanceCard } from './TaskDistanceCard';

export function OpenGoalDetails({ goal }: { goal: Goal }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const phase = useGoalPhase(goal);
  const { saver, savers, selectSaver } = useGoalSaver(goal);
  const isMutable = phase === 'saving' || phase === 'reached';
  const canSpend = canSpendCoinsOf(viewer, saver);
  const MainAction = phase === 'reached' ? RedeemButton : DepositActions;

  return (
    <ScreenFrame
      title={t('goals.detail.title')}
      subtitle={formatSaverNames(goal, useProfiles())}
      headerActions={
        isMutable &&
        canManageGoal(goal, viewer) && (
          <IconButton
            icon="create-outline"
            label={t('goals.form.editTitle')}
            onPress={() => navigation.navigate('GoalForm', { goalId: goal.id })}
          />
        )
      }
      footer={isMutable && canSpend && <MainAction goal={goal} saver={saver} />}
    >
      {isMutable && savers.length > 1 && (
        <MemberChoice
          label={t('goals.detail.actingFor')}
          members={savers}
          value={saver.id}
          onChange={selectSaver}
        />
      )}
      <GoalProgressCard goal={goal} saver={saver}>
        {canSpend && phase === 'saving' && <QuickDepositButtons goal={goal} saver={saver} />}
        {phase === 'reached' && <Notice tone="good" icon="gift" message={t('goals.redeem.hint')} />}
        {phase === 'redeeming' && <RedemptionNotice goal={goal} />}
      </GoalProgressCard>
      {phase === 'saving' && <ForecastCard goal={goal} saver={saver} />}
      {phase === 'saving' && <TaskDistanceCard goal={goal} saver={saver} />}
      {isMutable && <GoalOptionsCard goal={goal} saver={saver} />}
      <GoalCelebration goals={[goal]} />
    </ScreenFrame>
  );
}
