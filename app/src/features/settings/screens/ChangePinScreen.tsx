import { StackActions } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import { CodeField } from '@/components/form/CodeField';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { NewPinFields } from '../components/NewPinFields';
import { PinSavedFrame } from '../components/PinSavedFrame';
import { useChangePinForm } from '../usePinForms';

export function ChangePinScreen() {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const navigation = useAppNavigation();
  const { form, pinChange, submitForm } = useChangePinForm();
  const { control } = form;
  const title = t('settings.changePin.title');
  if (!hasParentRights) return <UnavailableFrame title={title} />;
  if (pinChange.isSuccess) return <PinSavedFrame title={title} />;

  const footer = (
    <SubmitButtons
      label={t('common.save')}
      onPress={submitForm}
      mutation={pinChange}
      secondary={{
        label: t('auth.pin.forgot'),
        onPress: () => navigation.dispatch(StackActions.replace('ResetPin')),
      }}
    />
  );
  return (
    <ScreenFrame title={title} subtitle={t('settings.changePin.subtitle')} footer={footer}>
      <Card>
        <CodeField
          control={control}
          name="currentPin"
          type="pin"
          label={t('settings.pin.current')}
          autoFocus
        />
        <FormProvider {...form}>
          <NewPinFields />
        </FormProvider>
      </Card>
    </ScreenFrame>
  );
}
