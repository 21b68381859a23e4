import type { MemberContext } from '../../context/types';
import { defineStatement } from '../../db/connection';

// Reads only the newest 100 rows, because a badge shows "99+" at most.
const selectUnreadCount = defineStatement<{ unreadCount: number }>(
  'select_unread_count',
  `select count(*) filter (where read_at is null) as "unreadCount"
   from (select read_at from notifications where member_id = $1 order by id desc limit 100) as newest`,
);

export async function countUnreadNotifications(context: MemberContext): Promise<number> {
  const [row] = await context.runStatement(selectUnreadCount, [context.viewer.id]);
  return row?.unreadCount ?? 0;
}
