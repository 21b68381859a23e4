import type { ScreenMap } from '@/navigation/types';

export const taskEditorScreens: ScreenMap = {};
