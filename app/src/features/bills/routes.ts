import type { ScreenMap } from '@/navigation/types';

import { BillFormScreen } from './screens/BillFormScreen';
import { BillsScreen } from './screens/BillsScreen';

declare module '@/navigation/types' {
  interface StackParams {
    BillForm: { billId?: string } | undefined;
  }
}

export const billsScreens: ScreenMap = { Bills: BillsScreen, BillForm: BillFormScreen };
