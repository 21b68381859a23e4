import type { ScreenMap } from '@/navigation/types';

export const historyScreens: ScreenMap = {};
