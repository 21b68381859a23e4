import { memberEndpoints } from '@kaurimi/core/api/members';
import { StackActions } from '@react-navigation/native';

import { useServerCall } from '@/lib/api/useServerCall';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Call it in the screen: components that need the member unmount before the removal resolves. */
export function useMemberRemoval() {
  const callServer = useServerCall();
  const navigation = useAppNavigation();
  return useGuardedMutation({
    mutationFn: (id: string) => callServer(memberEndpoints.remove, { params: { id } }),
    onSuccess: () => navigation.dispatch(StackActions.popTo('Members')),
  });
}

export type MemberRemoval = ReturnType<typeof useMemberRemoval>;
