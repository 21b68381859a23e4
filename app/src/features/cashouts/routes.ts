import type { ScreenMap } from '@/navigation/types';

export const cashoutsScreens: ScreenMap = {};
