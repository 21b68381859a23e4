import type { ScreenMap } from '@/navigation/types';

export const familyLinksScreens: ScreenMap = {};

/** Also available to a user who has no family. */
export const familyLinksAccountScreens: ScreenMap = {};
