import type { ScreenMap } from '@/navigation/types';

import { MarketItemFormScreen } from './screens/MarketItemFormScreen';
import { MarketScreen } from './screens/MarketScreen';

declare module '@/navigation/types' {
  interface StackParams {
    MarketItemForm: { itemId?: string } | undefined;
  }
}

export const marketScreens: ScreenMap = { Market: MarketScreen, MarketItemForm: MarketItemFormScreen };
