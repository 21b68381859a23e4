import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { logError } from '@/lib/log';
import { useAccountScope } from '@/lib/session/accountScope';
import type { PushService } from '@/services/types';

import { registerDevice, usePushStatus } from '../pushRegistration';

const HAS_SYSTEM_SETTINGS = Platform.OS !== 'web';

function openSystemSettings(): void {
  openSettings().catch((error) => logError('Opening the system settings', error));
}

export function PushStatusNotice({ push }: { push: PushService }) {
  const { t } = useLocale();
  const { api } = useAccountScope();
  const status = usePushStatus();
  const retryButton = (
    <Button
      variant="outline"
      label={t('notifications.settings.checkAgain')}
      onPress={() => registerDevice(push, api)}
    />
  );

  switch (status) {
    case 'registering':
      return <Notice tone="neutral" message={t('notifications.settings.registering')} />;
    case 'enabled':
      return <Notice tone="good" message={t('notifications.settings.enabled')} />;
    case 'unregistered':
      return (
        <Notice tone="warning" message={t('notifications.settings.unregistered')}>
          {retryButton}
        </Notice>
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t('notifications.settings.denied')}
          message={t(
            HAS_SYSTEM_SETTINGS
              ? 'notifications.settings.enableOnPhone'
              : 'notifications.settings.enableInBrowser',
          )}
        >
          {HAS_SYSTEM_SETTINGS && (
            <Button label={t('notifications.settings.openSettings')} onPress={openSystemSettings} />
          )}
          {retryButton}
        </Notice>
      );
  }
}
