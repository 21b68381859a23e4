import type { EndpointInput } from '@kaurimi/core/api/endpoint';
import { settingsEndpoints } from '@kaurimi/core/api/settings';

import { useServerCall } from '@/lib/api/useServerCall';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

type FamilyChanges = EndpointInput<typeof settingsEndpoints.updateFamily>['body'];

/** Prompts for the PIN, saves, and closes the screen. */
export function useFamilyUpdate() {
  const callServer = useServerCall();
  const navigation = useAppNavigation();
  return useGuardedMutation({
    mutationFn: (body: FamilyChanges) => callServer(settingsEndpoints.updateFamily, { body }),
    onSuccess: navigation.goBack,
  });
}
