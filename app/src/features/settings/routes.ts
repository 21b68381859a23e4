import type { ScreenMap } from '@/navigation/types';

import { ChangePinScreen } from './screens/ChangePinScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DeleteFamilyScreen } from './screens/DeleteFamilyScreen';
import { FamilySettingsScreen } from './screens/FamilySettingsScreen';
import { MemberRulesScreen } from './screens/MemberRulesScreen';
import { ResetPinScreen } from './screens/ResetPinScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TimeZoneScreen } from './screens/TimeZoneScreen';

declare module '@/navigation/types' {
  interface StackParams {
    FamilySettings: undefined;
    TimeZone: undefined;
    MemberRules: undefined;
    ChangePin: undefined;
    DeleteAccount: undefined;
    DeleteFamily: undefined;
  }
}

export const settingsScreens: ScreenMap = {
  FamilySettings: FamilySettingsScreen,
  TimeZone: TimeZoneScreen,
  MemberRules: MemberRulesScreen,
  ChangePin: ChangePinScreen,
  ResetPin: ResetPinScreen,
  DeleteFamily: DeleteFamilyScreen,
};

/** Also available to a user who has no family. */
export const settingsAccountScreens: ScreenMap = {
  Settings: SettingsScreen,
  DeleteAccount: DeleteAccountScreen,
};
