import { authEndpoints } from '@kaurimi/core/api/auth';
import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';

import { EmailCodeFlow } from '../components/EmailCodeFlow';
import { SignOutSheet } from '../components/SignOutSheet';

export function ConfirmEmailScreen() {
  const { t } = useLocale();
  const callServer = useServerCall();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const headerActions = (
    <IconButton
      icon="log-out-outline"
      label={t('auth.signOut.action')}
      onPress={() => setIsSignOutOpen(true)}
    />
  );
  return (
    <>
      <EmailCodeFlow
        header={{
          title: t('auth.confirmEmail.title'),
          subtitle: t('auth.confirmEmail.subtitle'),
          headerActions,
        }}
        verifyCode={(body) => callServer(authEndpoints.confirmEmail, { body })}
      />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
