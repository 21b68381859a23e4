import { assertPinUnlocked, requireFound } from '../../context/guards';
import { postEntries } from '../../ledger/postEntries';
import { getRequestCause } from '../requests/requestCause';
import type { RequestHandler } from '../requests/types';
import { buildGoalEntry } from './postings';
import { removeStars } from './preferences';
import { getGoal, updateGoalRow } from './queries';
import { listSavers, notifyOtherSavers } from './reachedState';

export const redemptionHandler: RequestHandler = {
  async approve(context, request) {
    const goal = await getGoal(context, requireFound(request.refId));
    const savers = listSavers(context, goal);
    if (savers.some((saver) => saver.savingsLocked)) assertPinUnlocked(context);

    // The order follows the table's constraints: a frozen goal is full, and a closed goal is empty.
    await updateGoalRow(context, goal.id, { redemptionRequestId: null });
    postEntries(
      context,
      getRequestCause('goalRedemption', request),
      goal.parts.flatMap(({ memberId, coins, chipInCoins }) => [
        buildGoalEntry(goal, { memberId, kind: 'spend', coins: -coins }),
        buildGoalEntry(goal, { memberId, kind: 'spend', coins: -chipInCoins, isChipIn: true }),
      ]),
    );
    await updateGoalRow(context, goal.id, { closedAt: context.nowIso, redeemedAt: context.nowIso });
    await removeStars(context, goal, goal.parts);
    notifyOtherSavers(context, goal, { messageKey: 'goals.notifications.redeemed' });
  },

  release: (context, request) =>
    updateGoalRow(context, requireFound(request.refId), { redemptionRequestId: null }),
};
