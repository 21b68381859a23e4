import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { InterestCard } from '../components/InterestCard';
import { SavingsBalanceCard } from '../components/SavingsBalanceCard';
import { SavingsHistoryCard } from '../components/SavingsHistoryCard';
import { SavingsMoveButtons } from '../components/SavingsMoveButtons';
import { UnsyncedMoves } from '../components/UnsyncedMoves';

export function SavingsScreen({ route }: ScreenProps<'Savings'>) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { viewer, members } = useOverview();
  const memberId = route.params?.memberId ?? viewer.id;
  const member = members.find(({ id }) => id === memberId);
  if (!member) return <UnavailableFrame title={t('common.bucket.savings')} />;

  const isOwner = member.id === viewer.id;
  const settingsAction = {
    icon: 'options-outline',
    label: t('savings.settings.title'),
    onPress: () => navigation.navigate('SavingsSettings', { memberId }),
  } as const;
  return (
    <ScreenFrame
      title={t('common.bucket.savings')}
      subtitle={member.name}
      headerActions={isOwner && viewer.hasParentRights && <IconButton {...settingsAction} />}
      footer={isOwner ? <SavingsMoveButtons /> : <ActionButtons primary={settingsAction} />}
    >
      <SavingsBalanceCard member={member}>{isOwner && <UnsyncedMoves />}</SavingsBalanceCard>
      <InterestCard member={member} />
      <SavingsHistoryCard member={member} />
    </ScreenFrame>
  );
}
