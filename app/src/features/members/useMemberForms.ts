import { type Member, memberEndpoints, memberRefusals } from '@kaurimi/core/api/members';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import type { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/features/auth/useServerCall';
import { hasErrorCode } from '@/lib/api/errors';
import { useOverview } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useAvatarDraft } from './useAvatarDraft';

const profileSchema = memberEndpoints.create.body.omit({ avatarPhotoId: true });
export type ProfileValues = z.infer<typeof profileSchema>;

function useProfileForm(defaultValues: ProfileValues) {
  const { today } = useOverview();
  const schema = profileSchema.refine(({ birthday }) => !birthday || birthday <= today, {
    ...createIssueMessage(memberRefusals.birthdayInFuture.messageKey),
    path: ['birthday'],
  });
  return useSchemaForm(schema, defaultValues);
}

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
