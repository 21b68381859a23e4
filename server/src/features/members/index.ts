import { memberEndpoints } from '@kaurimi/core/api/members';

import { assertPinUnlocked, getMember } from '../../context/guards';
import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { issueInviteCode } from '../auth/invites';
import type { Feature } from '../types';
import { insertMember } from './insertMember';
import { listMemberSessions, revokeMemberSession } from './memberSessions';
import { setParentRights } from './parentRights';
import { assertBirthdayNotInFuture, replaceAvatar } from './profile';
import { removeMember } from './removeMember';
import { serializeMember, serializeProfile } from './serializeMember';
import { updateMemberSettings } from './updateMemberSettings';

export const membersFeature: Feature = {
  routes: [
    defineRoute(memberEndpoints.list, (context) => {
      const { viewer, members } = context;
      return buildSinglePage(
        members.map((member) =>
          viewer.hasParentRights || member === viewer
            ? serializeMember(context, member)
            : serializeProfile(member),
        ),
      );
    }),

    defineRoute(memberEndpoints.create, async (context, { body }) => {
      assertBirthdayNotInFuture(context, body.birthday);
      if (body.role === 'parent') assertPinUnlocked(context);
      const member = await insertMember(context, body);
      if (body.avatarPhotoId) await replaceAvatar(context, member, body.avatarPhotoId);
      return { ...serializeMember(context, member), inviteCode: await issueInviteCode(context, member.id) };
    }),

    defineRoute(memberEndpoints.update, async (context, { params, body }) => {
      const { avatarPhotoId, ...settings } = body;
      const member = getMember(context, params.id);
      assertBirthdayNotInFuture(context, settings.birthday);
      if (avatarPhotoId !== undefined) await replaceAvatar(context, member, avatarPhotoId);
      await updateMemberSettings(context, member, settings);
      return serializeMember(context, member);
    }),

    defineRoute(memberEndpoints.issueInvite, async (context, { params }) => {
      const member = getMember(context, params.id);
      if (member.hasParentRights) assertPinUnlocked(context);
      return { inviteCode: await issueInviteCode(context, member.id) };
    }),

    defineRoute(memberEndpoints.setParentRights, async (context, { params, body }) => {
      const member = getMember(context, params.id);
      await setParentRights(context, member, body.hasParentRights);
      return serializeMember(context, member);
    }),

    defineRoute(memberEndpoints.listSessions, async (context, { params }) =>
      buildSinglePage(await listMemberSessions(context, getMember(context, params.id))),
    ),

    defineRoute(memberEndpoints.revokeSession, async (context, { params }) => {
      const member = getMember(context, params.id);
      if (member.hasParentRights) assertPinUnlocked(context);
      await revokeMemberSession(context, member, params.sessionId);
    }),

    defineRoute(memberEndpoints.remove, (context, { params }) =>
      removeMember(context, getMember(context, params.id)),
    ),
  ],
};
