import type { ScreenMap } from '@/navigation/types';

export const billsScreens: ScreenMap = {};
