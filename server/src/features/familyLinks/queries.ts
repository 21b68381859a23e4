import { buildPath } from '@kaurimi/core/api/endpoint';
import { type LinkedFamily, relativeEndpoints, type SentGift } from '@kaurimi/core/api/familyLinks';
import { PAGE_SIZE } from '@kaurimi/core/rules/limits';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import { requireFound } from '../../context/guards';
import type { SessionContext } from '../../context/types';

/** The base of every read by a relative. A session without a user matches no row, as `= null` is never true. */
export function selectOwnLinks({ db, session }: SessionContext) {
  return db
    .selectFrom('familyLinks')
    .innerJoin('families', 'families.id', 'familyLinks.familyId')
    .where('familyLinks.relativeUserId', '=', session.userId)
    .where('families.deletedAt', 'is', null);
}

export function selectLinkedMembers(context: SessionContext) {
  return selectOwnLinks(context)
    .innerJoin('members', 'members.familyId', 'familyLinks.familyId')
    .where((eb) => eb('members.id', '=', eb.fn.any('familyLinks.memberIds')))
    .where('members.removedAt', 'is', null);
}

export async function hasActiveLinks(context: SessionContext): Promise<boolean> {
  const link = await selectOwnLinks(context).select('familyLinks.id').limit(1).executeTakeFirst();
  return link !== undefined;
}

export async function listLinkedFamilies(context: SessionContext): Promise<LinkedFamily[]> {
  const [links, members] = await Promise.all([
    selectOwnLinks(context)
      .select(['familyLinks.id', 'families.name', 'families.plan'])
      .orderBy('familyLinks.sequence')
      .execute(),
    selectLinkedMembers(context)
      .select([
        'familyLinks.id as linkId',
        'members.id',
        'members.name',
        'birthday',
        'avatarPhotoId',
        'colorIndex',
      ])
      .orderBy('members.sequence')
      .execute(),
  ]);
  return links.map((link) => ({
    linkId: link.id,
    name: link.name,
    acceptsGifts: link.plan === 'premium',
    members: members
      .filter((member) => member.linkId === link.id)
      .map(({ avatarPhotoId, ...member }) => ({
        ...member,
        avatarUrl: avatarPhotoId && buildPath(relativeEndpoints.getAvatar.path, { id: avatarPhotoId }),
      })),
  }));
}

export async function listSentGifts(context: SessionContext): Promise<SentGift[]> {
  const gifts = await selectOwnLinks(context)
    .innerJoin('requests', 'requests.refId', 'familyLinks.id')
    .innerJoin('members', 'members.id', 'requests.memberId')
    .select([
      'requests.id',
      'requests.memberId',
      'members.name as memberName',
      'requests.coins',
      'requests.message',
      'requests.status',
      'requests.createdAt',
      'families.timeZone',
    ])
    .where('requests.type', '=', 'gift')
    .orderBy('requests.sequence', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return gifts.map((gift) => ({ ...gift, sentOn: getLocalDate(gift.createdAt, gift.timeZone) }));
}

export async function readLinkedAvatar(context: SessionContext, photoId: string): Promise<Buffer> {
  const member = await selectLinkedMembers(context)
    .select('members.familyId')
    .where('members.avatarPhotoId', '=', photoId)
    .executeTakeFirst();
  return context.services.photoStorage.read(requireFound(member).familyId, photoId);
}
