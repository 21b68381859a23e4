import type { ScreenMap } from '@/navigation/types';

export const marketScreens: ScreenMap = {};
