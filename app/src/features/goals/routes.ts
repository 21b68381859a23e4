import type { ScreenMap } from '@/navigation/types';

import { GoalFormScreen } from './screens/GoalFormScreen';
import { GoalScreen } from './screens/GoalScreen';

declare module '@/navigation/types' {
  interface StackParams {
    /** `goalId` edits a goal. `memberId` preselects the owner of a new one. */
    GoalForm: { goalId?: string; memberId?: string } | undefined;
  }
}

export const goalsScreens: ScreenMap = { Goal: GoalScreen, GoalForm: GoalFormScreen };
