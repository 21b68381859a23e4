import { allowanceEndpoints } from '@kaurimi/core/api/allowances';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { SavingsUnavailable } from '@/features/savings/components/SavingsUnavailable';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { AllowanceForm } from '../components/AllowanceForm';

export function AllowanceFormScreen({ route }: ScreenProps<'AllowanceForm'>) {
  const { t } = useLocale();
  const { viewer, members } = useOverview();
  const query = useApiQuery(allowanceEndpoints.list, {}, { enabled: viewer.hasParentRights });
  const member = members.find(({ id }) => id === route.params?.memberId);
  const title = t('allowances.form.title');
  if (!member || !viewer.hasParentRights) return <SavingsUnavailable title={title} />;
  if (!query.data) {
    return (
      <ScreenFrame title={title} subtitle={member.name}>
        <QueryFallback query={query} />
      </ScreenFrame>
    );
  }
  const allowance = query.data.items.find(({ memberId }) => memberId === member.id);
  return <AllowanceForm key={member.id} member={member} allowance={allowance} />;
}
