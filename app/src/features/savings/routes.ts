import type { ScreenMap } from '@/navigation/types';

import { SavingsScreen } from './screens/SavingsScreen';
import { SavingsSettingsScreen } from './screens/SavingsSettingsScreen';

export const savingsScreens: ScreenMap = { Savings: SavingsScreen, SavingsSettings: SavingsSettingsScreen };
