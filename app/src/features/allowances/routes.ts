import type { ScreenMap } from '@/navigation/types';

import { AllowanceFormScreen } from './screens/AllowanceFormScreen';
import { AllowancesScreen } from './screens/AllowancesScreen';

declare module '@/navigation/types' {
  interface StackParams {
    AllowanceForm: { memberId: string };
  }
}

export const allowancesScreens: ScreenMap = {
  Allowances: AllowancesScreen,
  AllowanceForm: AllowanceFormScreen,
};
