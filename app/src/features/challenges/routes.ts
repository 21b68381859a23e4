import type { ScreenMap } from '@/navigation/types';

export const challengesScreens: ScreenMap = {};
