import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { SavingsSettingsForm } from '../components/SavingsSettingsForm';
import { SavingsUnavailable } from '../components/SavingsUnavailable';

export function SavingsSettingsScreen({ route }: ScreenProps<'SavingsSettings'>) {
  const { t } = useLocale();
  const { viewer, members } = useOverview();
  const member = members.find(({ id }) => id === route.params?.memberId);
  if (!member || !viewer.hasParentRights) return <SavingsUnavailable title={t('savings.settings.title')} />;
  return <SavingsSettingsForm key={member.id} member={member} />;
}
