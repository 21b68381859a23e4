import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

export type TabParams = {
  Home: undefined;
  Tasks: undefined;
  Goals: undefined;
  Leaderboard: undefined;
  More: undefined;
};

/**
 * The screens that other features open. A feature adds its other screens by augmenting this interface in its
 * routes.ts. Params are strings, because on the web they are part of the URL.
 */
export interface StackParams {
  Welcome: undefined;
  SignIn: undefined;
  Join: undefined;
  Start: undefined;
  CreateFamily: undefined;
  AcceptInvite: undefined;
  ConfirmEmail: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Task: { taskId: string };
  TaskForm: { taskId?: string } | undefined;
  StarterTasks: undefined;
  Receipt: { requestId: string };
  Achievements: { memberId?: string } | undefined;
  MemberOverview: { memberId: string };
  Savings: { memberId?: string } | undefined;
  SavingsSettings: { memberId: string };
  Allowances: undefined;
  Inbox: undefined;
  Goal: { goalId: string };
  Upgrade: { reason?: 'memberLimit' } | undefined;
  LeaderboardSettings: undefined;
  Cashout: undefined;
  Market: undefined;
  Bills: undefined;
  SendCoins: undefined;
  SpendingLimits: { memberId: string };
  Challenges: undefined;
  FamilyLinks: undefined;
  RelativeHome: undefined;
  History: { memberId?: string } | undefined;
  Reports: undefined;
  Members: undefined;
  Member: { memberId: string };
  AddMember: undefined;
  Settings: undefined;
  ResetPin: undefined;
}

export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };

export interface ScreenProps<Name extends keyof StackParamList> {
  route: RouteProp<StackParamList, Name>;
}

export type ScreenMap = { [Name in keyof StackParamList]?: ComponentType<ScreenProps<Name>> };
