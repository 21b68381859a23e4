import { settingsEndpoints } from '@kaurimi/core/api/settings';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/lib/api/useServerCall';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const { changePin, resetPin, sendPinResetCode } = settingsEndpoints;
const PIN_MISMATCH_ISSUE = { ...createIssueMessage('settings.pin.mismatch'), path: ['repeatedPin'] };

function isPinRepeated({ newPin, repeatedPin }: { newPin: string; repeatedPin: string }): boolean {
  return newPin === repeatedPin;
}

const changeFormSchema = changePin.body
  .extend({ repeatedPin: z.string() })
  .refine(isPinRepeated, PIN_MISMATCH_ISSUE);
const resetFormSchema = resetPin.body
  .extend({ repeatedPin: z.string() })
  .refine(isPinRepeated, PIN_MISMATCH_ISSUE);

export function useChangePinForm() {
  const callServer = useServerCall();
  const form = useSchemaForm(changeFormSchema, { currentPin: '', newPin: '', repeatedPin: '' });
  const pinChange = useGuardedMutation({
    mutationFn: (body: z.infer<typeof changePin.body>) => callServer(changePin, { body }),
  });
  const submitForm = form.handleSubmit(({ currentPin, newPin }) => pinChange.mutate({ currentPin, newPin }));
  return { form, pinChange, submitForm };
}

export function useResetPinForm() {
  const callServer = useServerCall();
  const form = useSchemaForm(resetFormSchema, { code: '', newPin: '', repeatedPin: '' });
  const pinReset = useGuardedMutation({
    mutationFn: (body: z.infer<typeof resetPin.body>) => callServer(resetPin, { body }),
  });
  const submitForm = form.handleSubmit(({ code, newPin }) => pinReset.mutate({ code, newPin }));
  return { form, pinReset, submitForm };
}

export function useSendResetCode() {
  const callServer = useServerCall();
  return useGuardedMutation({ mutationFn: () => callServer(sendPinResetCode, {}), isRepeatable: true });
}
