import type { ScreenMap } from '@/navigation/types';

import { StarterTasksScreen } from './screens/StarterTasksScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';

export const taskEditorScreens: ScreenMap = { TaskForm: TaskFormScreen, StarterTasks: StarterTasksScreen };
