import type { Page } from '@kaurimi/core/api/fields';
import type { InboxNotification } from '@kaurimi/core/api/notifications';
import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';

import type { BaseContext, MemberContext, MemberWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from '../../db/pagination';
import { renderNotification } from './renderNotification';

const RETENTION_MS = 90 * DAY_MS;
const MAX_DELETIONS_PER_RUN = 10_000;

const deleteOlderNotifications = defineStatement(
  'delete_older_notifications',
  `with expired as (
     select member_id, id from notifications where created_at < $1
     order by created_at limit ${MAX_DELETIONS_PER_RUN} for update skip locked
   )
   delete from notifications using expired
   where notifications.member_id = expired.member_id and notifications.id = expired.id`,
);

export async function listNotifications(
  { db, viewer }: MemberContext,
  cursor: string | undefined,
): Promise<Page<InboxNotification>> {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('memberId', '=', viewer.id)
    .where('id', '<', parseCursor(cursor))
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(
    rows,
    (row) => row.id,
    (row) => ({ ...row, ...renderNotification(row, viewer.language), id: String(row.id) }),
  );
}

/** The range is inclusive. Its upper bound keeps a call that was queued offline from marking newer rows. */
export async function markNotificationsRead(
  context: MemberWriteContext,
  range: { firstId: string; lastId: string },
): Promise<void> {
  await context.db
    .updateTable('notifications')
    .set({ readAt: context.nowIso })
    .where('memberId', '=', context.viewer.id)
    .where('id', '>=', Number(range.firstId))
    .where('id', '<=', Number(range.lastId))
    .where('readAt', 'is', null)
    .execute();
}

export async function deleteExpiredNotifications(context: BaseContext): Promise<void> {
  await context.runStatement(deleteOlderNotifications, [addMilliseconds(context.now, -RETENTION_MS)]);
}
