import type { ScreenMap } from '@/navigation/types';

import { CashoutScreen } from './screens/CashoutScreen';

export const cashoutsScreens: ScreenMap = { Cashout: CashoutScreen };
