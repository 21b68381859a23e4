import type { ScreenMap } from '@/navigation/types';

import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { CreateFamilyScreen } from './screens/CreateFamilyScreen';
import { AcceptInviteScreen, JoinScreen } from './screens/JoinScreen';
import { SignInScreen } from './screens/SignInScreen';
import { StartScreen } from './screens/StartScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const signedOutScreens: ScreenMap = { Welcome: WelcomeScreen, SignIn: SignInScreen, Join: JoinScreen };

export const onboardingScreens: ScreenMap = {
  Start: StartScreen,
  CreateFamily: CreateFamilyScreen,
  AcceptInvite: AcceptInviteScreen,
};

export const confirmEmailScreens: ScreenMap = { ConfirmEmail: ConfirmEmailScreen };
