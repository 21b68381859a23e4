import type { ScreenMap } from '@/navigation/types';

import { SendCoinsScreen } from './screens/SendCoinsScreen';
import { SpendingLimitsScreen } from './screens/SpendingLimitsScreen';

export const transfersScreens: ScreenMap = {
  SendCoins: SendCoinsScreen,
  SpendingLimits: SpendingLimitsScreen,
};
