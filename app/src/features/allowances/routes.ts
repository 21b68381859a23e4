import type { ScreenMap } from '@/navigation/types';

export const allowancesScreens: ScreenMap = {};
