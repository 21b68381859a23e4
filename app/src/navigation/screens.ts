import type { Home } from '@kaurimi/core/api/home';

import { confirmEmailScreens, onboardingScreens } from '@/features/auth/routes';
import { achievementsScreens } from '@/features/achievements/routes';
import { allowancesScreens } from '@/features/allowances/routes';
import { approvalsScreens } from '@/features/approvals/routes';
import { billsScreens } from '@/features/bills/routes';
import { cashoutsScreens } from '@/features/cashouts/routes';
import { challengesScreens } from '@/features/challenges/routes';
import { familyLinksAccountScreens, familyLinksScreens } from '@/features/familyLinks/routes';
import { goalsScreens } from '@/features/goals/routes';
import { historyScreens } from '@/features/history/routes';
import { leaderboardScreens } from '@/features/leaderboard/routes';
import { marketScreens } from '@/features/market/routes';
import { membersScreens } from '@/features/members/routes';
import { notificationsScreens } from '@/features/notifications/routes';
import { planScreens } from '@/features/plan/routes';
import { savingsScreens } from '@/features/savings/routes';
import { settingsAccountScreens, settingsScreens } from '@/features/settings/routes';
import { taskEditorScreens } from '@/features/taskEditor/routes';
import { tasksScreens } from '@/features/tasks/routes';
import { transfersScreens } from '@/features/transfers/routes';

import { TabNavigator } from './TabNavigator';
import type { ScreenMap } from './types';

// The first entry of a map is its initial screen.

const accountScreens: ScreenMap = { ...familyLinksAccountScreens, ...settingsAccountScreens };
const newUserScreens: ScreenMap = { ...onboardingScreens, ...accountScreens };
const relativeScreens: ScreenMap = { ...accountScreens, ...onboardingScreens };

const memberScreens: ScreenMap = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...tasksScreens,
  ...approvalsScreens,
  ...taskEditorScreens,
  ...achievementsScreens,
  ...savingsScreens,
  ...allowancesScreens,
  ...notificationsScreens,
  ...goalsScreens,
  ...leaderboardScreens,
  ...planScreens,
  ...cashoutsScreens,
  ...marketScreens,
  ...billsScreens,
  ...transfersScreens,
  ...challengesScreens,
  ...familyLinksScreens,
  ...historyScreens,
  ...membersScreens,
  ...settingsScreens,
};

export function getSignedInScreens({ overview, isRelative }: Home): ScreenMap {
  if (overview === null) return isRelative ? relativeScreens : newUserScreens;
  const needsEmail = overview.viewer.role !== 'child' && overview.viewer.userId === null;
  return needsEmail ? confirmEmailScreens : memberScreens;
}
