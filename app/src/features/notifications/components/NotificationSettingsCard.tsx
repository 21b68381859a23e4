import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useServices } from '@/services/context';

import { PushStatusNotice } from './PushStatusNotice';

export function NotificationSettingsCard() {
  const { t } = useLocale();
  const { push } = useServices();
  return (
    <Card title={t('notifications.settings.title')} description={t('notifications.settings.description')}>
      {push ? (
        <PushStatusNotice push={push} />
      ) : (
        <Notice tone="neutral" icon="notifications-off" message={t('notifications.settings.unavailable')} />
      )}
    </Card>
  );
}
