import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles, useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { TransferForm } from '../components/TransferForm';

export function SendCoinsScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const recipients = useProfiles().filter(({ id }) => id !== viewer.id);
  if (recipients.length > 0) return <TransferForm recipients={recipients} />;
  return (
    <ScreenFrame title={t('navigation.links.SendCoins')}>
      <EmptyState
        icon="people"
        title={t('transfers.empty.title')}
        message={t('transfers.empty.message')}
        action={{ label: t('transfers.empty.action'), onPress: () => navigation.navigate('AddMember') }}
      />
    </ScreenFrame>
  );
}
