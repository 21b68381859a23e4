import type { ScreenMap } from '@/navigation/types';

export const tasksScreens: ScreenMap = {};
