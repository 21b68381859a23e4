import type { ScreenMap } from '@/navigation/types';

export const savingsScreens: ScreenMap = {};
