import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { ResetPinForm } from '../components/ResetPinForm';
import { useSendResetCode } from '../usePinForms';

export function ResetPinScreen() {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const sendCode = useSendResetCode();
  if (!hasParentRights) return <UnavailableFrame title={t('settings.resetPin.title')} />;
  if (sendCode.data) return <ResetPinForm email={sendCode.data.email} />;

  const footer = (
    <SubmitButtons label={t('auth.email.submit')} onPress={sendCode.mutate} mutation={sendCode} />
  );
  return (
    <ScreenFrame title={t('settings.resetPin.title')} footer={footer}>
      <Card>
        <EmptyState
          icon="mail"
          title={t('settings.resetPin.heading')}
          message={t('settings.resetPin.explanation')}
        />
      </Card>
    </ScreenFrame>
  );
}
