import type { ScreenMap } from '@/navigation/types';

export const planScreens: ScreenMap = {};
