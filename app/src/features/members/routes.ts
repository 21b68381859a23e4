import type { ScreenMap } from '@/navigation/types';

import { AddMemberScreen } from './screens/AddMemberScreen';
import { EditMemberScreen } from './screens/EditMemberScreen';
import { MemberScreen } from './screens/MemberScreen';
import { MembersScreen } from './screens/MembersScreen';

declare module '@/navigation/types' {
  interface StackParams {
    EditMember: { memberId: string };
  }
}

export const membersScreens: ScreenMap = {
  Members: MembersScreen,
  AddMember: AddMemberScreen,
  Member: MemberScreen,
  EditMember: EditMemberScreen,
};
