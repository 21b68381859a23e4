import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { requestRefusals } from '@kaurimi/core/api/requests';

import { getMember } from '../../context/guards';
import type { MemberWriteContext } from '../../context/types';
import { advanceChallenges, revertChallengeProgress } from '../challenges/progress';
import { notifyMembers } from '../notifications/notifyMembers';
import { getRequestCause } from '../requests/requestCause';
import type { RequestRow } from '../requests/tables';
import type { RequestHandler } from '../requests/types';
import { setTaskCompletedAt } from '../tasks/queries';
import { payWithAutoSave, reversePayment } from './splitPayment';
import { recordStreakDate, removeStreakDate } from './streaks';

export const completionHandler: RequestHandler = {
  async approve(context, request, options) {
    const member = getMember(context, request.memberId);
    const coins = options.coins ?? request.coins;
    const workDate = request.workDate ?? context.today;
    const { title, decisionNote } = request;

    await payWithAutoSave(context, getRequestCause('completion', request), {
      member,
      coins,
      kind: 'reward',
      note: title,
      earnedOn: workDate,
    });
    await recordStreakDate(context, member, workDate);
    setTaskCompletedAt(context, request, context.nowIso);
    if (member !== context.viewer) {
      notifyMembers(context, [member], {
        topic: 'coins',
        messageKey: 'events.completionApproved',
        messageParams: {
          name: context.viewer.name,
          title,
          count: coins,
          note: decisionNote ?? '',
          context: decisionNote ? 'withNote' : '',
        },
      });
    }
    if (context.hasWinnableChallenge) await advanceChallenges(context, request, workDate);
    return { approvedOn: context.today, paidCoins: coins, savePercent: member.savePercent };
  },
};

/** `request` holds the values of the approval being undone; its stored row is already pending again. */
export async function reverseCompletion(context: MemberWriteContext, request: RequestRow): Promise<void> {
  const member = getMember(context, request.memberId);
  try {
    await reversePayment(context, getRequestCause('completion', request));
  } catch (error) {
    const areCoinsSpent = error instanceof RefusalError && error.refusal === refusals.insufficientBalance;
    throw areCoinsSpent ? new RefusalError(requestRefusals.undoCoinsSpent, { name: member.name }) : error;
  }
  await removeStreakDate(context, member, request);
  setTaskCompletedAt(context, request, null);
  revertChallengeProgress(context, request);
  notifyMembers(context, [member], {
    topic: 'tasks',
    messageKey: 'events.approvalUndone',
    messageParams: { name: context.viewer.name, title: request.title },
  });
}
