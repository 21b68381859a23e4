import { useFormContext } from 'react-hook-form';

import { CodeField } from '@/components/form/CodeField';
import { useLocale } from '@/lib/i18n/useLocale';

/** Must be inside the FormProvider of a form with these two fields. */
export function NewPinFields() {
  const { t } = useLocale();
  const { control } = useFormContext<{ newPin: string; repeatedPin: string }>();
  return (
    <>
      <CodeField
        control={control}
        name="newPin"
        type="pin"
        label={t('settings.pin.new')}
        hint={t('auth.createFamily.pinHint')}
      />
      <CodeField control={control} name="repeatedPin" type="pin" label={t('settings.pin.repeated')} />
    </>
  );
}
