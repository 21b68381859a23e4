import {
  type FamilyLink,
  familyLinkRefusals,
  type IssuedFamilyLink,
  MAX_LINKS_PER_FAMILY,
  type NewFamilyLink,
} from '@kaurimi/core/api/familyLinks';
import { RefusalError } from '@kaurimi/core/api/refusals';
import { addMilliseconds, DAY_MS, isInFuture } from '@kaurimi/core/rules/duration';
import { INVITE_LIFETIME_DAYS } from '@kaurimi/core/rules/limits';
import { v7 as createId } from 'uuid';

import { assertPremium, getMember, requireFound } from '../../context/guards';
import type { FamilyContext, FamilyWriteContext } from '../../context/types';
import { generateInviteCode, hashInviteCode } from '../../security/secrets';
import type { FamilyLinkRow } from './tables';

function getLinkStatus(link: FamilyLinkRow, now: Date): FamilyLink['status'] {
  if (link.relativeUserId !== null) return 'active';
  return isInFuture(link.codeExpiresAt, now) ? 'pending' : 'expired';
}

function serializeLink(
  context: FamilyContext,
  link: FamilyLinkRow,
  relativeEmail: string | null,
): FamilyLink {
  return {
    ...link,
    relativeEmail,
    memberIds: context.members.map((member) => member.id).filter((id) => link.memberIds.includes(id)),
    code: null,
    status: getLinkStatus(link, context.now),
  };
}

export async function listLinks(context: FamilyContext): Promise<FamilyLink[]> {
  const links = await context.db
    .selectFrom('familyLinks')
    .leftJoin('users', 'users.id', 'familyLinks.relativeUserId')
    .selectAll('familyLinks')
    .select('users.email')
    .where('familyLinks.familyId', '=', context.family.id)
    .orderBy('familyLinks.sequence', 'desc')
    .execute();
  return links.map((link) => serializeLink(context, link, link.email));
}

export async function createLink(
  context: FamilyWriteContext,
  input: NewFamilyLink,
): Promise<IssuedFamilyLink> {
  assertPremium(context);
  const members = [...new Set(input.memberIds)].map((id) => getMember(context, id));
  const existingLinks = await listLinks(context);
  if (existingLinks.length >= MAX_LINKS_PER_FAMILY) {
    throw new RefusalError(familyLinkRefusals.tooManyLinks, { limit: MAX_LINKS_PER_FAMILY });
  }

  const code = generateInviteCode();
  const link = await context.db
    .insertInto('familyLinks')
    .values({
      id: createId(),
      familyId: context.family.id,
      relativeName: input.relativeName,
      memberIds: members.map((member) => member.id),
      codeHash: await hashInviteCode(code),
      codeExpiresAt: addMilliseconds(context.now, INVITE_LIFETIME_DAYS * DAY_MS).toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...serializeLink(context, link, null), code };
}

/** The link's pending gifts stay in the approval queue. */
export async function endLink({ db, family }: FamilyWriteContext, linkId: string): Promise<void> {
  const deletedLink = await db
    .deleteFrom('familyLinks')
    .where('id', '=', linkId)
    .where('familyId', '=', family.id)
    .returning('id')
    .executeTakeFirst();
  requireFound(deletedLink);
}
