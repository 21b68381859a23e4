import type { ScreenMap } from '@/navigation/types';

export const transfersScreens: ScreenMap = {};
