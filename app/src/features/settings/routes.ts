import type { ScreenMap } from '@/navigation/types';

export const settingsScreens: ScreenMap = {};

/** Also available to a user who has no family. */
export const settingsAccountScreens: ScreenMap = {};
