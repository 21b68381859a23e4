import { memberEndpoints, memberRefusals } from '@kaurimi/core/api/members';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import type { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useOverview } from '@/lib/session/useOverview';

const profileSchema = memberEndpoints.create.body.omit({ avatarPhotoId: true });
export type ProfileValues = z.infer<typeof profileSchema>;

export function useProfileForm(defaultValues: ProfileValues) {
  const { today } = useOverview();
  const schema = profileSchema.refine(({ birthday }) => !birthday || birthday <= today, {
    ...createIssueMessage(memberRefusals.birthdayInFuture.messageKey),
    path: ['birthday'],
  });
  return useSchemaForm(schema, defaultValues);
}
