import { allowanceEndpoints } from '@kaurimi/core/api/allowances';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SavingsUnavailable } from '@/features/savings/components/SavingsUnavailable';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles, useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { AllowanceCard } from '../components/AllowanceCard';

export function AllowancesScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { hasParentRights } = useViewer();
  const profiles = useProfiles();
  const query = useApiQuery(allowanceEndpoints.list, {}, { enabled: hasParentRights });
  const title = t('navigation.links.Allowances');
  if (!hasParentRights) return <SavingsUnavailable title={title} />;

  const earners = profiles.filter(({ role }) => role !== 'parent');
  const parents = profiles.filter(({ role }) => role === 'parent');
  return (
    <ScreenFrame title={title} subtitle={t('allowances.subtitle')}>
      {profiles.length === 1 && (
        <EmptyState
          icon="people"
          title={t('allowances.emptyTitle')}
          message={t('allowances.emptyMessage')}
          action={{ label: t('allowances.addMember'), onPress: () => navigation.navigate('AddMember') }}
        />
      )}
      <QueryBoundary query={query}>
        {({ items }) =>
          [...earners, ...parents].map((member) => (
            <AllowanceCard
              key={member.id}
              member={member}
              allowance={items.find(({ memberId }) => memberId === member.id)}
            />
          ))
        }
      </QueryBoundary>
    </ScreenFrame>
  );
}
