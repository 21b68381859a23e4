import { MAX_QUEUE_LENGTH, UNDO_WINDOW_HOURS } from '@kaurimi/core/api/requests';
import { addDays } from '@kaurimi/core/rules/calendar';
import { addMilliseconds, HOUR_MS } from '@kaurimi/core/rules/duration';

import type { MemberContext } from '../../context/types';
import { defineWideSelect } from '../../db/connection';
import { REQUEST_COLUMNS, type RequestRow } from '../requests/tables';

const RECENT_REWARD_LIMIT = 20;

const selectRecentRewards = defineWideSelect<RequestRow>(
  'select_recent_rewards',
  `select ${REQUEST_COLUMNS} from requests where member_id = $1 and approved_on is not null
   order by approved_on desc, decided_at desc, sequence desc limit ${RECENT_REWARD_LIMIT}`,
);

export async function listRecentRewards(context: MemberContext): Promise<RequestRow[]> {
  if (context.viewer.lifetimeEarned === 0) return [];
  return context.runStatement(selectRecentRewards, [context.viewer.id]);
}

export function listUndoableRewards(context: MemberContext): Promise<RequestRow[]> {
  return (
    context.db
      .selectFrom('requests')
      .selectAll()
      .where(
        'memberId',
        'in',
        context.members.map((member) => member.id),
      )
      // Selects the index range; decidedAt is the exact bound.
      .where('approvedOn', '>=', addDays(context.today, -2))
      .where('decidedAt', '>', addMilliseconds(context.now, -UNDO_WINDOW_HOURS * HOUR_MS).toISOString())
      .orderBy('decidedAt', 'desc')
      .orderBy('sequence', 'desc')
      .limit(MAX_QUEUE_LENGTH)
      .execute()
  );
}
