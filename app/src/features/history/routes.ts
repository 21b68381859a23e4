import type { ScreenMap } from '@/navigation/types';

import { HistoryScreen } from './screens/HistoryScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const historyScreens: ScreenMap = { History: HistoryScreen, Reports: ReportsScreen };
