import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useManagedMember } from '@/lib/session/useManagedMember';
import type { ScreenProps } from '@/navigation/types';

import { SavingsSettingsForm } from '../components/SavingsSettingsForm';

export function SavingsSettingsScreen({ route }: ScreenProps<'SavingsSettings'>) {
  const { t } = useLocale();
  const member = useManagedMember(route.params?.memberId);
  if (!member) return <UnavailableFrame title={t('savings.settings.title')} />;
  return <SavingsSettingsForm key={member.id} member={member} />;
}
