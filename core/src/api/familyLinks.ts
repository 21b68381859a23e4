import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  inviteCodeSchema,
  nameSchema,
  noteSchema,
  rewardSchema,
} from './fields';
import { memberProfileSchema } from './members';
import { defineRefusal } from './refusals';
import { requestStatusSchema } from './requests';

export const MAX_LINKS_PER_FAMILY = 50;
export const MAX_PENDING_GIFTS_PER_LINK = 30;
const MAX_MEMBERS_PER_LINK = 100;

export const familyLinkSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  /** Chosen by the parent. Gifts carry it as the sender's name. */
  relativeName: z.string(),
  relativeUserId: z.string().nullable(),
  /** Lets a parent check who used the code. */
  relativeEmail: z.string().nullable(),
  memberIds: z.array(z.string()),
  /** Stored as a hash, so it is non-null only in the reply that issues it. */
  code: z.string().nullable(),
  codeExpiresAt: z.string(),
  status: z.enum(['pending', 'active', 'expired']),
});
export type FamilyLink = z.infer<typeof familyLinkSchema>;

const issuedFamilyLinkSchema = familyLinkSchema.extend({ code: z.string() });
export type IssuedFamilyLink = z.infer<typeof issuedFamilyLinkSchema>;

const newFamilyLinkSchema = z.object({
  relativeName: nameSchema,
  memberIds: z.array(idSchema).min(1).max(MAX_MEMBERS_PER_LINK),
});
export type NewFamilyLink = z.infer<typeof newFamilyLinkSchema>;

/** Everything that a relative may see of a member. */
const linkedMemberSchema = memberProfileSchema.pick({
  id: true,
  name: true,
  birthday: true,
  avatarUrl: true,
  colorIndex: true,
});
export type LinkedMember = z.infer<typeof linkedMemberSchema>;

const linkedFamilySchema = z.object({
  linkId: z.string(),
  name: z.string(),
  /** False while the family is on the free plan. */
  acceptsGifts: z.boolean(),
  members: z.array(linkedMemberSchema),
});
export type LinkedFamily = z.infer<typeof linkedFamilySchema>;

const sentGiftSchema = z.object({
  /** The id of the gift's request. */
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  coins: z.number(),
  message: z.string().nullable(),
  status: requestStatusSchema,
  /** In the receiving family's time zone. */
  sentOn: z.string(),
});
export type SentGift = z.infer<typeof sentGiftSchema>;

const newGiftSchema = z.object({
  /** Lets a device refer to a gift that it created offline. */
  id: idSchema.optional(),
  memberId: idSchema,
  coins: rewardSchema,
  message: noteSchema.optional(),
});
export type NewGift = z.infer<typeof newGiftSchema>;

const relativeHomeSchema = z.object({
  families: z.array(linkedFamilySchema),
  /** The caller's latest 100 gifts through current links, newest first. */
  gifts: z.array(sentGiftSchema),
});
export type RelativeHome = z.infer<typeof relativeHomeSchema>;

export const familyLinkRefusals = {
  emailRequired: defineRefusal(403, 'forbidden', 'familyLinks.refusals.emailRequired'),
  receiverNotPremium: defineRefusal(403, 'plan_limit', 'familyLinks.refusals.receiverNotPremium'),
  ownFamily: defineRefusal(409, 'already_in_family', 'familyLinks.refusals.ownFamily'),
  tooManyLinks: defineRefusal(409, 'limit_reached', 'familyLinks.refusals.tooManyLinks'),
  tooManyPendingGifts: defineRefusal(409, 'limit_reached', 'familyLinks.refusals.tooManyPendingGifts'),
};

/** The receiving family's side. */
export const familyLinkEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/family-links',
    summary: "List the family's links to relatives, newest first",
    access: 'parent',
    response: createPageSchema(familyLinkSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/family-links',
    summary: 'Issue a single-use link code for the listed members. Requires Premium',
    access: 'parent',
    isSensitive: true,
    body: newFamilyLinkSchema,
    response: issuedFamilyLinkSchema,
  }),
  end: defineEndpoint({
    method: 'DELETE',
    path: '/family-links/:id',
    summary: 'End a link or revoke its unused code. Available on every plan',
    access: 'parent',
    params: idParamsSchema,
  }),
};

/** The relative's side. The caller needs no family. */
export const relativeEndpoints = {
  getHome: defineEndpoint({
    method: 'GET',
    path: '/relative/home',
    summary: "Get the members linked to the caller, and the caller's own gifts",
    access: 'session',
    response: relativeHomeSchema,
  }),
  acceptLink: defineEndpoint({
    method: 'POST',
    path: '/relative/links',
    summary: 'Activate the link of a link code for the caller',
    access: 'session',
    isSensitive: true,
    verifiesCode: true,
    body: z.object({ code: inviteCodeSchema }),
  }),
  leaveLink: defineEndpoint({
    method: 'DELETE',
    path: '/relative/links/:id',
    summary: "End one of the caller's links",
    access: 'session',
    params: idParamsSchema,
  }),
  sendGift: defineEndpoint({
    method: 'POST',
    path: '/relative/gifts',
    summary: 'Create a pending gift request for a linked member. The receiving family must have Premium',
    access: 'session',
    body: newGiftSchema,
    response: sentGiftSchema,
  }),
  getAvatar: defineEndpoint({
    method: 'GET',
    path: '/relative/avatars/:id',
    summary: "Get a linked member's current avatar as JPEG, by its photo id",
    access: 'session',
    params: idParamsSchema,
  }),
};
