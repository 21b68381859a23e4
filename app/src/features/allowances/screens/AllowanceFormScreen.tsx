import { allowanceEndpoints } from '@kaurimi/core/api/allowances';

import { QueryFallbackFrame } from '@/components/layout/QueryFallbackFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useManagedMember } from '@/lib/session/useManagedMember';
import type { ScreenProps } from '@/navigation/types';

import { AllowanceForm } from '../components/AllowanceForm';

export function AllowanceFormScreen({ route }: ScreenProps<'AllowanceForm'>) {
  const { t } = useLocale();
  const member = useManagedMember(route.params?.memberId);
  const query = useApiQuery(allowanceEndpoints.list, {}, { enabled: member !== undefined });
  const title = t('allowances.form.title');
  if (!member) return <UnavailableFrame title={title} />;
  if (!query.data) return <QueryFallbackFrame title={title} subtitle={member.name} query={query} />;
  const allowance = query.data.items.find(({ memberId }) => memberId === member.id);
  return <AllowanceForm key={member.id} member={member} allowance={allowance} />;
}
