import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ParentHomeScreen } from '@/features/approvals/screens/ParentHomeScreen';
import { GoalsScreen } from '@/features/goals/screens/GoalsScreen';
import { LeaderboardScreen } from '@/features/leaderboard/screens/LeaderboardScreen';
import { MoreScreen } from '@/features/more/screens/MoreScreen';
import { TasksScreen } from '@/features/tasks/screens/TasksScreen';
import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { useViewer } from '@/lib/session/useOverview';

import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { hasParentRights } = useViewer();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={hasParentRights ? ParentHomeScreen : TodayScreen} />
      <Tabs.Screen name="Tasks" component={TasksScreen} />
      <Tabs.Screen name="Goals" component={GoalsScreen} />
      <Tabs.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
