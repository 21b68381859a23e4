import type { ScreenMap } from '@/navigation/types';

import { AchievementsScreen } from './screens/AchievementsScreen';

export const achievementsScreens: ScreenMap = { Achievements: AchievementsScreen };
