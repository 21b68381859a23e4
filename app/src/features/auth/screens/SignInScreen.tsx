import { authEndpoints } from '@kaurimi/core/api/auth';

import { DEVICE_PLATFORM } from '@/lib/devicePlatform';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSession } from '@/lib/session/sessionStore';

import { EmailCodeFlow } from '../components/EmailCodeFlow';

export function SignInScreen() {
  const { t } = useLocale();
  const { publicApi, startSession } = useSession();
  return (
    <EmailCodeFlow
      header={{ title: t('auth.signIn.title'), subtitle: t('auth.signIn.subtitle') }}
      verifyCode={(body) =>
        publicApi
          .call(authEndpoints.verifyCode, { body: { ...body, platform: DEVICE_PLATFORM } })
          .then(startSession)
      }
    />
  );
}
