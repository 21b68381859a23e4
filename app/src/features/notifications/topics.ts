import type { NotificationTopic } from '@kaurimi/core/api/notifications';
import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/design/palette';
import type { StackParamList, TabParams } from '@/navigation/types';

type TopicTarget = { tab: keyof TabParams } | { screen: keyof StackParamList };

export const TOPICS: Record<NotificationTopic, { icon: IconName; tone: Tone } & TopicTarget> = {
  approvals: { icon: 'checkmark-done', tone: 'accent', tab: 'Home' },
  tasks: { icon: 'checkbox', tone: 'accent', tab: 'Tasks' },
  goals: { icon: 'flag', tone: 'good', tab: 'Goals' },
  coins: { icon: 'wallet', tone: 'warning', screen: 'History' },
  savings: { icon: 'leaf', tone: 'good', screen: 'Savings' },
  achievements: { icon: 'ribbon', tone: 'accent', screen: 'Achievements' },
  leaderboard: { icon: 'podium', tone: 'accent', tab: 'Leaderboard' },
  challenges: { icon: 'rocket', tone: 'good', screen: 'Challenges' },
  bills: { icon: 'receipt', tone: 'warning', screen: 'Bills' },
  market: { icon: 'storefront', tone: 'warning', screen: 'Market' },
  family: { icon: 'people', tone: 'good', screen: 'Members' },
  birthdays: { icon: 'gift', tone: 'danger', screen: 'Members' },
};

export function createTopicAction(topic: NotificationTopic): NavigationAction {
  const target = TOPICS[topic];
  if ('screen' in target) return CommonActions.navigate(target.screen);
  // navigate() would push a second tab navigator above the Inbox.
  return StackActions.popTo('Tabs', { screen: target.tab });
}
