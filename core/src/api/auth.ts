import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { emailSchema, inviteCodeSchema, languageSchema, signInCodeSchema } from './fields';

export const platformSchema = z.enum(['ios', 'android', 'web', 'other']);
export type DevicePlatform = z.infer<typeof platformSchema>;

const credentialsSchema = z.object({
  token: z.string(),
  /** The member id, or the user id when the user has no family. */
  ownerId: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const authEndpoints = {
  sendCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'E-mail a 6-digit sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: z.object({ expiresAt: z.string() }),
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    isSensitive: true,
    verifiesCode: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema, platform: platformSchema.default('other') }),
    response: credentialsSchema,
  }),
  join: defineEndpoint({
    method: 'POST',
    path: '/auth/join',
    summary: 'Exchange an invite code for a session token of that member',
    access: 'public',
    isSensitive: true,
    verifiesCode: true,
    body: z.object({ inviteCode: inviteCodeSchema, platform: platformSchema.default('other') }),
    response: credentialsSchema,
  }),
  acceptInvite: defineEndpoint({
    method: 'POST',
    path: '/session/invite',
    summary: 'Attach the signed-in user to the member of an invite code',
    access: 'session',
    isSensitive: true,
    verifiesCode: true,
    body: z.object({ inviteCode: inviteCodeSchema }),
  }),
  confirmEmail: defineEndpoint({
    method: 'POST',
    path: '/session/email',
    summary: 'Attach an e-mail address to an adult who joined by invite code',
    access: 'member',
    isSensitive: true,
    verifiesCode: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
  }),
  setLanguage: defineEndpoint({
    method: 'PUT',
    path: '/session/language',
    summary: "Set the caller's own language",
    access: 'session',
    body: z.object({ language: languageSchema }),
  }),
  signOut: defineEndpoint({
    method: 'DELETE',
    path: '/session',
    summary: 'Revoke this session token',
    access: 'session',
  }),
};
