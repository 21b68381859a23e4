import {
  familyLinkRefusals,
  MAX_PENDING_GIFTS_PER_LINK,
  type NewGift,
  type SentGift,
} from '@kaurimi/core/api/familyLinks';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';

import { lockFamilyState } from '../../context/familyState';
import { requireFound } from '../../context/guards';
import type { BaseContext, FamilyState, SessionWriteContext } from '../../context/types';
import { hashInviteCode } from '../../security/secrets';
import { insertRequest, notifyApprovers } from '../requests/insertRequest';
import { endLink } from './parentActions';
import { selectLinkedMembers, selectOwnLinks } from './queries';
import type { FamilyLinkRow } from './tables';

// A relative's route starts without a family lock. Each action reads the link to learn which family to lock,
// and checks the link again under that lock.

function assertAcceptsGifts({ family }: FamilyState): void {
  if (family.plan !== 'premium') throw new RefusalError(familyLinkRefusals.receiverNotPremium);
}

async function getPendingLink(context: BaseContext, codeHash: Buffer): Promise<FamilyLinkRow> {
  const link = await context.db
    .selectFrom('familyLinks')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('codeExpiresAt', '>', context.nowIso)
    .executeTakeFirst();
  if (!link) throw new RefusalError(refusals.invalidInviteCode);
  return link;
}

export async function acceptLink(context: SessionWriteContext, code: string): Promise<void> {
  const { db, session } = context;
  if (session.userId === null) throw new RefusalError(familyLinkRefusals.emailRequired);
  const codeHash = await hashInviteCode(code);
  const { familyId } = await getPendingLink(context, codeHash);
  if (familyId === session.familyId) throw new RefusalError(familyLinkRefusals.ownFamily);
  assertAcceptsGifts(await lockFamilyState(context, familyId));

  const newLink = await getPendingLink(context, codeHash);
  const existingLink = await selectOwnLinks(context)
    .selectAll('familyLinks')
    .where('familyLinks.familyId', '=', familyId)
    .executeTakeFirst();
  if (!existingLink) {
    await db
      .updateTable('familyLinks')
      .set({ relativeUserId: session.userId, codeHash: null })
      .where('id', '=', newLink.id)
      .execute();
    return;
  }

  // A second code from the same family extends the existing link, to which earlier gifts refer.
  const memberIds = [...new Set([...existingLink.memberIds, ...newLink.memberIds])];
  await db.deleteFrom('familyLinks').where('id', '=', newLink.id).execute();
  await db
    .updateTable('familyLinks')
    .set({ memberIds, relativeName: newLink.relativeName })
    .where('id', '=', existingLink.id)
    .execute();
}

export async function leaveLink(context: SessionWriteContext, linkId: string): Promise<void> {
  const link = await selectOwnLinks(context)
    .select('familyLinks.familyId')
    .where('familyLinks.id', '=', linkId)
    .executeTakeFirst();
  const familyState = await lockFamilyState(context, requireFound(link).familyId);
  await endLink({ ...context, ...familyState }, linkId);
}

async function getLinkToMember(context: SessionWriteContext, memberId: string) {
  const link = await selectLinkedMembers(context)
    .select(['familyLinks.id', 'familyLinks.familyId', 'relativeName', 'members.name as memberName'])
    .where('members.id', '=', memberId)
    .executeTakeFirst();
  return requireFound(link);
}

async function assertBelowPendingGiftLimit({ db }: BaseContext, linkId: string): Promise<void> {
  const pendingGifts = await db
    .selectFrom('requests')
    .select('id')
    .where('refId', '=', linkId)
    .where('status', '=', 'pending')
    .execute();
  if (pendingGifts.length >= MAX_PENDING_GIFTS_PER_LINK) {
    throw new RefusalError(familyLinkRefusals.tooManyPendingGifts, { limit: MAX_PENDING_GIFTS_PER_LINK });
  }
}

export async function sendGift(context: SessionWriteContext, gift: NewGift): Promise<SentGift> {
  const { familyId } = await getLinkToMember(context, gift.memberId);
  const familyContext = { ...context, ...(await lockFamilyState(context, familyId)) };
  const link = await getLinkToMember(context, gift.memberId);
  assertAcceptsGifts(familyContext);
  await assertBelowPendingGiftLimit(context, link.id);

  const request = await insertRequest(familyContext, {
    id: gift.id,
    type: 'gift',
    memberId: gift.memberId,
    refType: 'familyLink',
    refId: link.id,
    coins: gift.coins,
    title: link.relativeName,
    icon: 'gift',
    senderName: link.relativeName,
    message: gift.message || null,
  });
  notifyApprovers(familyContext, request);
  return { ...request, memberName: link.memberName, sentOn: familyContext.today };
}
