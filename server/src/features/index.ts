import { allowancesFeature } from './allowances/index';
import { auditFeature } from './audit/index';
import { authFeature } from './auth/index';
import { billsFeature } from './bills/index';
import { cashoutsFeature } from './cashouts/index';
import { challengesFeature } from './challenges/index';
import { deletionFeature } from './deletion/index';
import { familyFeature } from './family/index';
import { familyLinksFeature } from './familyLinks/index';
import { goalsFeature } from './goals/index';
import { historyFeature } from './history/index';
import { homeFeature } from './home/index';
import { leaderboardFeature } from './leaderboard/index';
import { marketFeature } from './market/index';
import { membersFeature } from './members/index';
import { notificationsFeature } from './notifications/index';
import { photosFeature } from './photos/index';
import { planFeature } from './plan/index';
import { requestsFeature } from './requests/index';
import { rewardsFeature } from './rewards/index';
import { savingsFeature } from './savings/index';
import { settingsFeature } from './settings/index';
import { systemFeature } from './system/index';
import { tasksFeature } from './tasks/index';
import { transfersFeature } from './transfers/index';
import type { Feature } from './types';

/** Jobs run in this order. Notifications come last, to deliver what the other jobs wrote. */
export const features: Feature[] = [
  systemFeature,
  authFeature,
  familyFeature,
  membersFeature,
  homeFeature,
  photosFeature,
  tasksFeature,
  requestsFeature,
  rewardsFeature,
  savingsFeature,
  allowancesFeature,
  goalsFeature,
  planFeature,
  leaderboardFeature,
  cashoutsFeature,
  marketFeature,
  billsFeature,
  transfersFeature,
  challengesFeature,
  familyLinksFeature,
  historyFeature,
  settingsFeature,
  deletionFeature,
  auditFeature,
  notificationsFeature,
];
