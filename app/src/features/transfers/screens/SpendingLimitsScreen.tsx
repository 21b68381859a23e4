import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useManagedMember } from '@/lib/session/useManagedMember';
import type { ScreenProps } from '@/navigation/types';

import { SpendingLimitsForm } from '../components/SpendingLimitsForm';

export function SpendingLimitsScreen({ route }: ScreenProps<'SpendingLimits'>) {
  const { t } = useLocale();
  const member = useManagedMember(route.params?.memberId);
  if (!member) return <UnavailableFrame title={t('transfers.limits.title')} />;
  return <SpendingLimitsForm key={member.id} member={member} />;
}
