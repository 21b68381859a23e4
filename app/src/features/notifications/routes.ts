import type { ScreenMap } from '@/navigation/types';

export const notificationsScreens: ScreenMap = {};
