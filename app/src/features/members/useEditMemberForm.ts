import { type Member, memberEndpoints } from '@kaurimi/core/api/members';

import { useServerCall } from '@/lib/api/useServerCall';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useAvatarDraft } from './useAvatarDraft';
import { type ProfileValues, useProfileForm } from './useProfileForm';

export function useEditMemberForm(member: Member) {
  const callServer = useServerCall();
  const navigation = useAppNavigation();
  const form = useProfileForm({ name: member.name, role: member.role, birthday: member.birthday });
  const avatar = useAvatarDraft(member.avatarUrl);
  const update = useGuardedMutation({
    async mutationFn({ name, birthday }: ProfileValues) {
      const avatarPhotoId = await avatar.uploadPhoto();
      await callServer(memberEndpoints.update, {
        params: { id: member.id },
        body: { name, birthday, avatarPhotoId },
      });
    },
    onSuccess: navigation.goBack,
  });
  const submitForm = form.handleSubmit((values) => update.mutate(values));
  return { form, avatar, update, submitForm };
}
