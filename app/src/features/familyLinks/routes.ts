import type { ScreenMap } from '@/navigation/types';

import { FamilyLinksScreen } from './screens/FamilyLinksScreen';
import { NewFamilyLinkScreen } from './screens/NewFamilyLinkScreen';
import { RelativeHomeScreen } from './screens/RelativeHomeScreen';

declare module '@/navigation/types' {
  interface StackParams {
    NewFamilyLink: undefined;
  }
}

export const familyLinksScreens: ScreenMap = {
  FamilyLinks: FamilyLinksScreen,
  NewFamilyLink: NewFamilyLinkScreen,
};

/** Also available to a user who has no family. The first entry is a relative's initial screen. */
export const familyLinksAccountScreens: ScreenMap = { RelativeHome: RelativeHomeScreen };
