import { MemberOverviewScreen } from '@/features/memberOverview/screens/MemberOverviewScreen';
import type { ScreenMap } from '@/navigation/types';

import { RecentApprovalsScreen } from './screens/RecentApprovalsScreen';

declare module '@/navigation/types' {
  interface StackParams {
    RecentApprovals: undefined;
  }
}

export const approvalsScreens: ScreenMap = {
  MemberOverview: MemberOverviewScreen,
  RecentApprovals: RecentApprovalsScreen,
};
