import type { ScreenMap } from '@/navigation/types';

export const leaderboardScreens: ScreenMap = {};
