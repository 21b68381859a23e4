import { memberEndpoints } from '@kaurimi/core/api/members';
import { StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useServerCall } from '@/features/auth/useServerCall';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Call it in the screen: components that need the member unmount before the removal resolves. */
export function useMemberRemoval() {
  const callServer = useServerCall();
  const navigation = useAppNavigation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (id: string) => callServer(memberEndpoints.remove, { params: { id } }),
  });
  return {
    isPending,
    error,
    removeMember: (memberId: string) =>
      mutate(memberId, { onSuccess: () => navigation.dispatch(StackActions.popTo('Members')) }),
  };
}

export type MemberRemoval = ReturnType<typeof useMemberRemoval>;
