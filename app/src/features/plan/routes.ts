import type { ScreenMap } from '@/navigation/types';

import { UpgradeScreen } from './screens/UpgradeScreen';

export const planScreens: ScreenMap = { Upgrade: UpgradeScreen };
