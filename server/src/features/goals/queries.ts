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
// $2 is the cursor and $3 the status filter.
const PAGE_CLAUSES = `
  sequence < $2 and case $3::text
    when 'active' then closed_at is null and saved < target
    when 'reached' then closed_at is null and saved = target
    when 'closed' then closed_at is not null
    when 'redeemed' then redeemed_at is not null
    else true
  end
  order by sequence desc limit ${PAGE_QUERY_LIMIT}`;

const selectGoal = defineWideSelect<GoalRow>('select_goal', `${SELECT_GOALS} where id = $1`);
const selectOpenGoals = defineWideSelect<GoalRow>(
  'select_open_goals',
  `${SELECT_GOALS} where family_id = $1 and closed_at is null
     and ($2::uuid is null or $2 = any(array(select member_id from goal_parts where goal_id = goals.id)))
   order by sequence`,
);
const selectFamilyGoalPage = defineWideSelect<GoalRow>(
  'select_family_goal_page',
  `${SELECT_GOALS} where family_id = $1 and ${PAGE_CLAUSES}`,
);
const selectMemberGoalPage = defineWideSelect<GoalRow>(
  'select_member_goal_page',
  `${SELECT_GOALS} where id in (select goal_id from goal_parts where member_id = $1) and ${PAGE_CLAUSES}`,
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
  const pageValues = [parseCursor(cursor), status ?? null];
  if (context.viewer.hasParentRights && memberId === undefined) {
    return context.runStatement(selectFamilyGoalPage, [context.family.id, ...pageValues]);
  }
  return context.runStatement(selectMemberGoalPage, [getVisibleMember(context, memberId).id, ...pageValues]);
}

/** Undefined values are skipped. */
export async function updateGoalRow(
  context: FamilyWriteContext,
  goalId: string,
  changes: Updateable<GoalTable>,
): Promise<void> {
  await context.db.updateTable('goals').set(changes).where('id', '=', goalId).execute();
}
