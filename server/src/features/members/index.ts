import { memberEndpoints } from '@kaurimi/core/api/members';

import { assertPinUnlocked, getMember } from '../../context/guards';
import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { issueInviteCode } from '../auth/invites';
import type { Feature } from '../types';
import { insertMember } from './insertMember';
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
      if (body.role === 'parent') assertPinUnlocked(context);
      const member = await insertMember(context, body);
      return { ...serializeMember(context, member), inviteCode: await issueInviteCode(context, member.id) };
    }),

    defineRoute(memberEndpoints.update, async (context, { params, body }) => {
      const member = getMember(context, params.id);
      await updateMemberSettings(context, member, body);
      return serializeMember(context, member);
    }),
  ],
};
