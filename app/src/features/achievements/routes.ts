import type { ScreenMap } from '@/navigation/types';

export const achievementsScreens: ScreenMap = {};
