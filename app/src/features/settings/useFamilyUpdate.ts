import type { EndpointInput } from '@kaurimi/core/api/endpoint';
import { settingsEndpoints } from '@kaurimi/core/api/settings';
import { useMutation } from '@tanstack/react-query';

import { useServerCall } from '@/features/auth/useServerCall';
import { useAppNavigation } from '@/navigation/useAppNavigation';

type FamilyChanges = EndpointInput<typeof settingsEndpoints.updateFamily>['body'];

/** `saveChanges` prompts for the PIN, saves, and closes the screen. */
export function useFamilyUpdate() {
  const callServer = useServerCall();
  const navigation = useAppNavigation();
  const update = useMutation({
    mutationFn: (body: FamilyChanges) => callServer(settingsEndpoints.updateFamily, { body }),
  });
  return {
    update,
    saveChanges: (changes: FamilyChanges) => update.mutate(changes, { onSuccess: navigation.goBack }),
  };
}
