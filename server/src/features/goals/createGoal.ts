import { DEFAULT_GOAL_ICON, goalRefusals, MAX_OPEN_GOALS, type NewGoal } from '@kaurimi/core/api/goals';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { v7 as createId } from 'uuid';

import { getVisibleMember } from '../../context/guards';
import type { MemberWriteContext } from '../../context/types';
import { updateMember } from '../members/updateMember';
import { attachPhoto } from '../photos/photoRetention';
import { getGoal, listOpenGoals } from './queries';
import { addParts } from './sharing';
import type { GoalRow } from './tables';

export async function createGoal(context: MemberWriteContext, input: NewGoal): Promise<GoalRow> {
  const owner = getVisibleMember(context, input.memberId);
  const openGoals = await listOpenGoals(context, owner.id);
  if (openGoals.filter((goal) => goal.memberId === owner.id).length >= MAX_OPEN_GOALS) {
    throw new RefusalError(goalRefusals.tooMany, { limit: MAX_OPEN_GOALS });
  }

  const goal = await context.db
    .insertInto('goals')
    .values({
      id: input.id ?? createId(),
      familyId: context.family.id,
      memberId: owner.id,
      title: input.title,
      icon: input.icon ?? DEFAULT_GOAL_ICON,
      photoId: input.photoId,
      target: input.target,
      targetDate: input.targetDate,
      createdAt: context.nowIso,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['id', 'title'])
    .executeTakeFirst();
  if (!goal) throw new RefusalError(refusals.alreadyExists);

  await addParts(context, goal, [owner.id, ...(input.sharedWithIds ?? [])]);
  if (input.photoId) await attachPhoto(context, input.photoId);
  if (input.isStarred) await updateMember(context, owner, { starredGoalId: goal.id });
  return getGoal(context, goal.id);
}
