import type { ScreenMap } from '@/navigation/types';

import { ChallengesScreen } from './screens/ChallengesScreen';
import { NewChallengeScreen } from './screens/NewChallengeScreen';

declare module '@/navigation/types' {
  interface StackParams {
    NewChallenge: undefined;
  }
}

export const challengesScreens: ScreenMap = {
  Challenges: ChallengesScreen,
  NewChallenge: NewChallengeScreen,
};
