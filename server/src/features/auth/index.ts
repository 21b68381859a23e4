import { authEndpoints } from '@kaurimi/core/api/auth';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';

import { lockFamilyState } from '../../context/familyState';
import { defineRawRoute, defineRoute } from '../../http/route';
import { getClientAddress, SENT_MAIL_LIMIT } from '../../security/addressLimits';
import { consumeRateLimit } from '../../security/rateLimits';
import type { Feature } from '../types';
import { consumeInviteCode } from './invites';
import { createSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';
import { attachUserToMember, findMemberIdOfUser, upsertUser } from './users';

export const authFeature: Feature = {
  routes: [
    defineRawRoute(authEndpoints.sendCode, async (context, { body }, { request }) => {
      await consumeRateLimit(context, SENT_MAIL_LIMIT, getClientAddress(request));
      return sendSignInCode(context, body.email);
    }),

    defineRoute(authEndpoints.verifyCode, async (context, { body }) => {
      await consumeSignInCode(context, body.email, body.code);
      const userId = await upsertUser(context, body.email);
      const memberId = await findMemberIdOfUser(context, userId);
      const token = await createSession(context, { userId, memberId, platform: body.platform });
      return { token, ownerId: memberId ?? userId };
    }),

    defineRoute(authEndpoints.join, async (context, { body }) => {
      const member = await consumeInviteCode(context, body.inviteCode);
      // An invite proves membership, not ownership of the member's e-mail account, so userId stays null.
      const token = await createSession(context, {
        userId: null,
        memberId: member.id,
        platform: body.platform,
      });
      return { token, ownerId: member.id };
    }),

    defineRoute(authEndpoints.acceptInvite, async (context, { body }) => {
      const { userId, memberId } = context.session;
      if (userId === null || memberId !== null) throw new RefusalError(refusals.alreadyInFamily);
      const member = await consumeInviteCode(context, body.inviteCode);
      await attachUserToMember(context, userId, member.id);
    }),

    defineRoute(authEndpoints.confirmEmail, async (context, { body }) => {
      if (context.viewer.role === 'child') throw new RefusalError(refusals.forbidden);
      await consumeSignInCode(context, body.email, body.code);
      const userId = await upsertUser(context, body.email);
      await attachUserToMember(context, userId, context.viewer.id);
      await context.db.updateTable('sessions').set({ userId }).where('id', '=', context.session.id).execute();
    }),

    defineRoute(authEndpoints.setLanguage, async (context, { body }) => {
      const { userId, memberId, familyId } = context.session;
      if (familyId) await lockFamilyState(context, familyId);
      if (memberId) await context.db.updateTable('members').set(body).where('id', '=', memberId).execute();
      if (userId) await context.db.updateTable('users').set(body).where('id', '=', userId).execute();
    }),

    defineRoute(authEndpoints.signOut, async ({ db, session, changedFamilyIds }) => {
      await db.deleteFrom('sessions').where('id', '=', session.id).execute();
      if (session.familyId) changedFamilyIds.add(session.familyId);
    }),
  ],
};
