import { RefusalError } from '@kaurimi/core/api/refusals';
import { type Transfer, transferRefusals } from '@kaurimi/core/api/transfers';
import { v7 as createId } from 'uuid';

import { getMember } from '../../context/guards';
import type { MemberWriteContext } from '../../context/types';
import { postEntries } from '../../ledger/postEntries';
import { notifyMembers } from '../notifications/notifyMembers';
import { assertTransferAllowed } from './spendLimits';

export async function transferCoins(
  context: MemberWriteContext,
  { recipientId, coins, note = '' }: Transfer,
): Promise<void> {
  const sender = context.viewer;
  const recipient = getMember(context, recipientId);
  if (recipient === sender) throw new RefusalError(transferRefusals.selfTransfer);
  await assertTransferAllowed(context, sender, coins);

  const sharedFields = { kind: 'transfer', bucket: 'spendable', note } as const;
  postEntries(context, { type: 'memberTransfer', id: sender.id, key: createId() }, [
    { ...sharedFields, memberId: sender.id, coins: -coins, counterpartyName: recipient.name },
    { ...sharedFields, memberId: recipient.id, coins, counterpartyName: sender.name },
  ]);
  notifyMembers(context, [recipient], {
    topic: 'coins',
    messageKey: note ? 'transfers.notifications.receivedWithNote' : 'transfers.notifications.received',
    messageParams: { name: sender.name, count: coins, note },
  });
}
