import type { ScreenMap } from '@/navigation/types';

export const approvalsScreens: ScreenMap = {};
