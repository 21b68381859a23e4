import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { familyEndpoints } from '@kaurimi/core/api/family';
import { useEffect } from 'react';

import { CodeField } from '@/components/form/CodeField';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/layout/Sheet';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAccountScope } from '@/lib/session/accountScope';
import { cancelPinRequests, completePinRequests, usePinPromptStore } from '@/lib/session/pinPromptStore';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function PinForm() {
  const { t } = useLocale();
  const { api } = useAccountScope();
  const navigation = useAppNavigation();
  const { dismissAll: dismissAllSheets } = useBottomSheetModal();
  const form = useSchemaForm(familyEndpoints.unlock.body, { pin: '' });
  const unlock = useGuardedMutation({
    mutationFn: (body: { pin: string }) => api.call(familyEndpoints.unlock, { body }),
    onSuccess: completePinRequests,
    onError: () => form.reset(),
  });
  const submitForm = form.handleSubmit((body) => unlock.mutate(body));

  function openPinReset(): void {
    cancelPinRequests();
    // The sheet that asked for the PIN would otherwise cover the new screen.
    dismissAllSheets();
    navigation.navigate('ResetPin');
  }

  return (
    <>
      <CodeField
        control={form.control}
        name="pin"
        type="pin"
        label={t('auth.pin.label')}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButtons
        label={t('auth.pin.submit')}
        onPress={submitForm}
        mutation={unlock}
        secondary={{ label: t('auth.pin.forgot'), onPress: openPinReset }}
      />
    </>
  );
}

export function PinPrompt() {
  const { t } = useLocale();
  const isOpen = usePinPromptStore((state) => state.requests.length > 0);
  useEffect(() => cancelPinRequests, []);
  if (!isOpen) return null;
  return (
    <Sheet title={t('auth.pin.title')} description={t('auth.pin.explanation')} onClose={cancelPinRequests}>
      <PinForm />
    </Sheet>
  );
}
