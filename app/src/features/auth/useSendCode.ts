import { authEndpoints } from '@kaurimi/core/api/auth';

import { useSession } from '@/lib/session/sessionStore';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export function useSendCode(onSent?: (email: string) => void) {
  const { publicApi } = useSession();
  return useGuardedMutation({
    mutationFn: (email: string) => publicApi.call(authEndpoints.sendCode, { body: { email } }),
    onSuccess: (_response, email) => onSent?.(email),
    isRepeatable: true,
  });
}
