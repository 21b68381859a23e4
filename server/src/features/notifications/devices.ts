import type { Device } from '@kaurimi/core/api/notifications';
import { v7 as createId } from 'uuid';

import type { SessionWriteContext } from '../../context/types';

/** A device belongs to a session, not to a user: a child has no user, and signing out must stop pushes. */
export async function registerDevice(
  { db, session }: SessionWriteContext,
  { pushToken, platform }: Pick<Device, 'pushToken' | 'platform'>,
): Promise<Device> {
  await db
    .deleteFrom('devices')
    .where('sessionId', '=', session.id)
    .where('pushToken', '<>', pushToken)
    .execute();
  // On a shared phone, this also deletes the previous session's undelivered pushes.
  await db
    .deleteFrom('devices')
    .where('pushToken', '=', pushToken)
    .where('sessionId', '<>', session.id)
    .execute();
  const device = await db
    .insertInto('devices')
    .values({ id: createId(), sessionId: session.id, pushToken, platform })
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet({ sessionId: session.id, platform }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...device, userId: session.userId };
}

export async function unregisterDevice({ db, session }: SessionWriteContext): Promise<void> {
  await db.deleteFrom('devices').where('sessionId', '=', session.id).execute();
}
