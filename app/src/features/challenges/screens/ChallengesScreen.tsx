import { ActionButtons } from '@/components/layout/ActionButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { LapsedNotice } from '@/features/plan/components/LapsedNotice';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useIsPremium } from '@/features/plan/useIsPremium';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ChallengeCard } from '../components/ChallengeCard';
import { UnsyncedChallengeCard } from '../components/UnsyncedChallengeCard';
import { useChallenges } from '../useChallenges';

export function ChallengesScreen() {
  const { t } = useLocale();
  return (
    <PremiumGate title={t('navigation.links.Challenges')}>
      <ChallengeList />
    </PremiumGate>
  );
}

function ChallengeList() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const canManage = useViewer().hasParentRights && isPremium;
  const { query, challenges, unsyncedChallenges } = useChallenges();
  const openForm = () => navigation.navigate('NewChallenge');

  function renderEmptyState() {
    if (!query.data) return <QueryFallback query={query} />;
    if (unsyncedChallenges.length > 0) return undefined;
    return (
      <Card>
        <EmptyState
          icon="rocket"
          title={t('challenges.empty.title')}
          message={t(canManage ? 'challenges.empty.parentMessage' : 'challenges.empty.message')}
        />
      </Card>
    );
  }

  return (
    <ListFrame
      title={t('navigation.links.Challenges')}
      subtitle={t('challenges.subtitle')}
      items={challenges}
      getItemKey={({ id }) => id}
      renderItem={({ item }) => <ChallengeCard challenge={item} canManage={canManage} />}
      emptyState={renderEmptyState()}
      afterItems={<NextPageButton label={t('history.showOlder')} query={query} />}
      footer={
        canManage && (
          <ActionButtons primary={{ label: t('challenges.new'), icon: 'add', onPress: openForm }} />
        )
      }
    >
      {(!isPremium || unsyncedChallenges.length > 0) && (
        <>
          <LapsedNotice />
          {unsyncedChallenges.map((challenge) => (
            <UnsyncedChallengeCard key={challenge.id} challenge={challenge} />
          ))}
        </>
      )}
    </ListFrame>
  );
}
