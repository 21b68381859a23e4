import type { ScreenMap } from '@/navigation/types';

export const membersScreens: ScreenMap = {};
