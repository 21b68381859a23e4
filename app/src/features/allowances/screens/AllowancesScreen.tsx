import { allowanceEndpoints } from '@kaurimi/core/api/allowances';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles, useViewer } from '@/lib/session/useOverview';
import { sortEarnersFirst } from '@/lib/sortEarnersFirst';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { AllowanceCard } from '../components/AllowanceCard';

export function AllowancesScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { hasParentRights } = useViewer();
  const profiles = useProfiles();
  const query = useApiQuery(allowanceEndpoints.list, {}, { enabled: hasParentRights });
  const title = t('navigation.links.Allowances');
  if (!hasParentRights) return <UnavailableFrame title={title} />;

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
          sortEarnersFirst(profiles).map((member) => (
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
