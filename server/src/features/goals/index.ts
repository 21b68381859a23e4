import { type Goal, goalEndpoints } from '@kaurimi/core/api/goals';

import { getVisibleMember } from '../../context/guards';
import type { MemberWriteContext } from '../../context/types';
import { buildPage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { serializeRequest } from '../requests/serializeRequest';
import { payDuePeriods } from '../savings/scheduledPayments';
import type { Feature } from '../types';
import { closeGoalAsViewer } from './closeGoal';
import { createGoal } from './createGoal';
import { editGoal } from './editGoal';
import { getMutableGoal, getSaver, getSpendingSaver, getVisibleGoal } from './guards';
import { addChipIn, cancelChipIn, depositCoins, withdrawCoins } from './moves';
import { setGoalOrder, setStarredGoal } from './preferences';
import { listVisibleGoals } from './queries';
import { markCelebrated, refreshGoal } from './reachedState';
import { requestRedemption } from './requestRedemption';
import { getSavingPace } from './savingPace';
import { serializeGoal } from './serializeGoal';
import { leaveGoal } from './sharing';
import type { GoalRow } from './tables';

/** Runs `applyChange` on a goal that is neither closed nor frozen, and returns the goal as it is afterwards. */
async function changeGoal(
  context: MemberWriteContext,
  goalId: string,
  applyChange: (goal: GoalRow) => Promise<void> | void,
): Promise<Goal> {
  // Interest that is already due applies to the balances before this change.
  await payDuePeriods(context);
  await applyChange(await getMutableGoal(context, goalId));
  return serializeGoal(context, await refreshGoal(context, goalId));
}

export const goalsFeature: Feature = {
  routes: [
    defineRoute(goalEndpoints.list, async (context, { query }) =>
      buildPage(
        await listVisibleGoals(context, query),
        (goal) => goal.sequence,
        (goal) => serializeGoal(context, goal),
      ),
    ),

    defineRoute(goalEndpoints.get, async (context, { params }) =>
      serializeGoal(context, await getVisibleGoal(context, params.id)),
    ),

    defineRoute(goalEndpoints.create, async (context, { body }) =>
      serializeGoal(context, await createGoal(context, body)),
    ),

    defineRoute(goalEndpoints.update, (context, { params, body }) =>
      changeGoal(context, params.id, (goal) => editGoal(context, goal, body)),
    ),

    defineRoute(goalEndpoints.deposit, (context, { params, body }) =>
      changeGoal(context, params.id, (goal) => depositCoins(context, goal, body)),
    ),

    defineRoute(goalEndpoints.withdraw, (context, { params, body }) =>
      changeGoal(context, params.id, (goal) => withdrawCoins(context, goal, body)),
    ),

    defineRoute(goalEndpoints.close, (context, { params }) =>
      changeGoal(context, params.id, (goal) => closeGoalAsViewer(context, goal)),
    ),

    defineRoute(goalEndpoints.leave, async (context, { params }) => {
      await changeGoal(context, params.id, (goal) => leaveGoal(context, goal));
    }),

    defineRoute(goalEndpoints.chipIn, (context, { params, body }) =>
      changeGoal(context, params.id, (goal) => addChipIn(context, goal, body.coins)),
    ),

    defineRoute(goalEndpoints.cancelChipIn, (context, { params }) =>
      changeGoal(context, params.id, (goal) => cancelChipIn(context, goal)),
    ),

    defineRoute(goalEndpoints.redeem, async (context, { params, body }) => {
      const goal = await getMutableGoal(context, params.id);
      const saver = getSpendingSaver(context, goal, body.memberId);
      return serializeRequest(context, await requestRedemption(context, goal, saver));
    }),

    defineRoute(goalEndpoints.markCelebrated, async (context, { params }) =>
      markCelebrated(context, await getVisibleGoal(context, params.id)),
    ),

    defineRoute(goalEndpoints.getPace, async (context, { params, query }) => {
      const goal = await getVisibleGoal(context, params.id);
      return getSavingPace(context, goal, getSaver(context, goal, query.memberId));
    }),

    defineRoute(goalEndpoints.setStarred, (context, { params, body }) =>
      setStarredGoal(context, getVisibleMember(context, params.id), body.goalId),
    ),

    defineRoute(goalEndpoints.setOrder, (context, { params, body }) =>
      setGoalOrder(context, getVisibleMember(context, params.id), body.goalIds),
    ),
  ],
};
