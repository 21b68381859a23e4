import { homeEndpoints, type Overview } from '@kaurimi/core/api/home';

import { createFamilyState } from '../../context/familyState';
import { getMember } from '../../context/guards';
import type { MemberContext } from '../../context/types';
import { defineRoute } from '../../http/route';
import { serializeFamily } from '../family/serializeFamily';
import { hasActiveLinks } from '../familyLinks/queries';
import { listVisibleOpenGoals } from '../goals/queries';
import { serializeGoal } from '../goals/serializeGoal';
import { serializeMember, serializeProfile } from '../members/serializeMember';
import { countUnreadNotifications } from '../notifications/countUnread';
import { listVisiblePendingRequests } from '../requests/queries';
import { serializeRequest } from '../requests/serializeRequest';
import { listRecentRewards } from '../rewards/queries';
import { listActivePauses } from '../tasks/pauses';
import { listCurrentTasks } from '../tasks/queries';
import { serializeVisibleTasks } from '../tasks/serializeTask';
import type { Feature } from '../types';

async function loadOverview(context: MemberContext): Promise<Overview> {
  const { viewer, members } = context;
  const [tasks, goals, pendingRequests, recentRewards, unreadNotificationCount] = await Promise.all([
    listCurrentTasks(context).then((rows) => serializeVisibleTasks(context, rows)),
    listVisibleOpenGoals(context),
    listVisiblePendingRequests(context),
    listRecentRewards(context),
    countUnreadNotifications(context),
  ]);
  return {
    family: serializeFamily(context.family),
    today: context.today,
    viewer: serializeMember(context, viewer),
    profiles: members.map(serializeProfile),
    members: (viewer.hasParentRights ? members : [viewer]).map((member) => serializeMember(context, member)),
    tasks,
    activePauses: listActivePauses(context),
    goals: goals.map((goal) => serializeGoal(context, goal)),
    pendingRequests: pendingRequests.map((request) => serializeRequest(context, request)),
    recentRewards: recentRewards.map((request) => serializeRequest(context, request)),
    unreadNotificationCount,
  };
}

export const homeFeature: Feature = {
  routes: [
    defineRoute(homeEndpoints.get, async (context) => {
      const { userId, email, familyId, memberId, language } = context.session;
      const user = userId && email ? { id: userId, email } : null;
      if (familyId === null || memberId === null) {
        return { user, language, isRelative: await hasActiveLinks(context), overview: null };
      }
      const familyState = createFamilyState(context.session.familySnapshot, context.now);
      const viewer = getMember(familyState, memberId);
      return {
        user,
        language,
        isRelative: false,
        overview: await loadOverview({ ...context, ...familyState, viewer }),
      };
    }),
  ],
};
