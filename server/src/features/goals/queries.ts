import type { ParsedInput } from '@kaurimi/core/api/endpoint';
import type { goalEndpoints } from '@kaurimi/core/api/goals';
import type { Updateable } from 'kysely';

import { getVisibleMember, requireFound } from '../../context/guards';
import type { FamilyContext, FamilyWriteContext, MemberContext } from '../../context/types';
import { buildSelectList, defineWideSelect } from '../../db/connection';
import { PAGE_QUERY_LIMIT, parseCursor } from '../../db/pagination';
import type { GoalPartRow, GoalRow, GoalTable } from './tables';

const GOAL_COLUMNS = buildSelectList<GoalRow>('goals', [
  'id',
  'sequence',
  'familyId',
  'memberId',
  'title',
  'icon',
  'photoId',
  'target',
  'targetDate',
  'saved',
  'redemptionRequestId',
  'createdAt',
  'reachedAt',
  'redeemedAt',
  'closedAt',
]);
const PART_COLUMNS = buildSelectList<GoalPartRow>('goal_parts', [
  'memberId',
  'coins',
  'chipInCoins',
  'sortIndex',
  'celebratedTarget',
]);
const SELECT_GOALS = `
  select ${GOAL_COLUMNS}, (
    select json_agg(part order by part."memberId" <> goals.member_id, part."memberId")
    from (select ${PART_COLUMNS} from goal_parts where goal_id = goals.id) as part
  ) as parts from goals`;
// $2 is the member who must have a part, or null for any member.
const HAS_PART = `($2::uuid is null or
  $2 = any(array(select member_id from goal_parts where goal_id = goals.id)))`;

const selectGoal = defineWideSelect<GoalRow>('select_goal', `${SELECT_GOALS} where id = $1`);
const selectOpenGoals = defineWideSelect<GoalRow>(
  'select_open_goals',
  `${SELECT_GOALS} where family_id = $1 and closed_at is null and ${HAS_PART} order by sequence`,
);
const selectGoalPage = defineWideSelect<GoalRow>(
  'select_goal_page',
  `${SELECT_GOALS} where family_id = $1 and ${HAS_PART} and sequence < $3 and
     case $4::text
       when 'active' then closed_at is null and saved < target
       when 'reached' then closed_at is null and saved = target
       when 'closed' then closed_at is not null
       when 'redeemed' then redeemed_at is not null
       else true
     end
   order by sequence desc limit ${PAGE_QUERY_LIMIT}`,
);

export async function getGoal(context: FamilyContext, goalId: string): Promise<GoalRow> {
  const goals = await context.runStatement(selectGoal, [goalId]);
  return requireFound(goals.find((goal) => goal.familyId === context.family.id));
}

/** Lists the goals that are not closed, oldest first. A null `memberId` lists every member's. */
export function listOpenGoals(context: FamilyContext, memberId: string | null): Promise<GoalRow[]> {
  return context.runStatement(selectOpenGoals, [context.family.id, memberId]);
}

export function listVisibleOpenGoals(context: MemberContext): Promise<GoalRow[]> {
  return listOpenGoals(context, context.viewer.hasParentRights ? null : context.viewer.id);
}

export function listVisibleGoals(
  context: MemberContext,
  { memberId, status, cursor }: ParsedInput<typeof goalEndpoints.list>['query'],
): Promise<GoalRow[]> {
  const includesAllMembers = context.viewer.hasParentRights && memberId === undefined;
  return context.runStatement(selectGoalPage, [
    context.family.id,
    includesAllMembers ? null : getVisibleMember(context, memberId).id,
    parseCursor(cursor),
    status ?? null,
  ]);
}

/** Undefined values are skipped. */
export async function updateGoalRow(
  context: FamilyWriteContext,
  goalId: string,
  changes: Updateable<GoalTable>,
): Promise<void> {
  await context.db.updateTable('goals').set(changes).where('id', '=', goalId).execute();
}
