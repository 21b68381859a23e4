import type { ScreenMap } from '@/navigation/types';

export const goalsScreens: ScreenMap = {};
