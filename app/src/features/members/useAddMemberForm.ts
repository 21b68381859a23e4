import { type Member, memberEndpoints } from '@kaurimi/core/api/members';

import { hasErrorCode } from '@/lib/api/errors';
import { useServerCall } from '@/lib/api/useServerCall';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useAvatarDraft } from './useAvatarDraft';
import { type ProfileValues, useProfileForm } from './useProfileForm';

export function useAddMemberForm(onAdded: (member: Member) => void) {
  const callServer = useServerCall();
  const navigation = useAppNavigation();
  const form = useProfileForm({ name: '', role: 'child', birthday: null });
  const avatar = useAvatarDraft(null);
  const creation = useGuardedMutation({
    async mutationFn(values: ProfileValues) {
      const avatarPhotoId = await avatar.uploadPhoto();
      return callServer(memberEndpoints.create, { body: { ...values, avatarPhotoId } });
    },
    onSuccess: onAdded,
    onError(error) {
      if (hasErrorCode(error, 'plan_limit')) navigation.navigate('Upgrade', { reason: 'memberLimit' });
    },
  });
  return { form, avatar, creation, submitForm: form.handleSubmit((values) => creation.mutate(values)) };
}
