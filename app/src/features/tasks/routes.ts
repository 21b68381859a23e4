import type { ScreenMap } from '@/navigation/types';

import { ProposeTaskScreen } from './screens/ProposeTaskScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';
import { TaskScreen } from './screens/TaskScreen';

declare module '@/navigation/types' {
  interface StackParams {
    ProposeTask: undefined;
  }
}

export const tasksScreens: ScreenMap = {
  Task: TaskScreen,
  ProposeTask: ProposeTaskScreen,
  Receipt: ReceiptScreen,
};
