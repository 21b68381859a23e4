import type { ScreenMap } from '@/navigation/types';

import type { PeriodParams } from './periodParams';
import { LeaderboardHistoryScreen } from './screens/LeaderboardHistoryScreen';
import { LeaderboardMemberScreen } from './screens/LeaderboardMemberScreen';
import { LeaderboardPeriodScreen } from './screens/LeaderboardPeriodScreen';
import { LeaderboardSettingsScreen } from './screens/LeaderboardSettingsScreen';

declare module '@/navigation/types' {
  interface StackParams {
    LeaderboardHistory: undefined;
    LeaderboardPeriod: PeriodParams | undefined;
    LeaderboardMember: PeriodParams & { memberId: string };
  }
}

export const leaderboardScreens: ScreenMap = {
  LeaderboardHistory: LeaderboardHistoryScreen,
  LeaderboardPeriod: LeaderboardPeriodScreen,
  LeaderboardMember: LeaderboardMemberScreen,
  LeaderboardSettings: LeaderboardSettingsScreen,
};
