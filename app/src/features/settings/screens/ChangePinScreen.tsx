import { StackActions } from '@react-navigation/native';

import { CodeField } from '@/components/form/CodeField';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { UnavailableFrame } from '@/features/members/components/UnavailableFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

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
    <ActionButtons
      primary={{ label: t('common.save'), onPress: submitForm, isLoading: pinChange.isPending }}
      secondary={{
        label: t('auth.pin.forgot'),
        onPress: () => navigation.dispatch(StackActions.replace('ResetPin')),
      }}
      error={pinChange.error}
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
        <CodeField
          control={control}
          name="newPin"
          type="pin"
          label={t('settings.pin.new')}
          hint={t('auth.createFamily.pinHint')}
        />
        <CodeField control={control} name="repeatedPin" type="pin" label={t('settings.pin.repeated')} />
      </Card>
    </ScreenFrame>
  );
}
