import { canSpendCoinsOf } from '@kaurimi/core/rules/members';
import { useState } from 'react';

import { MemberFilter } from '@/components/form/MemberFilter';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SavingsSummaryCard } from '@/features/savings/components/SavingsSummaryCard';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { GoalCard } from '../components/GoalCard';
import { GoalCelebration } from '../components/GoalCelebration';
import { GoalOrderSheet } from '../components/GoalOrderSheet';
import { TrophyShelf } from '../components/TrophyShelf';
import { useOrderedGoals } from '../useGoals';

export function GoalsScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { viewer, members } = useOverview();
  const [selectedId, setSelectedId] = useState<string>();
  const [isReordering, setIsReordering] = useState(false);
  const saver = viewer.hasParentRights ? members.find(({ id }) => id === selectedId) : viewer;
  const goals = useOrderedGoals(saver?.id ?? null);
  const canSpend = saver !== undefined && canSpendCoinsOf(viewer, saver);
  const canReorder = saver !== undefined && goals.length > 1;

  return (
    <ListFrame
      title={t('navigation.tabs.Goals')}
      subtitle={t(viewer.hasParentRights ? 'goals.list.parentSubtitle' : 'goals.list.subtitle')}
      headerActions={
        canReorder && (
          <IconButton
            icon="swap-vertical"
            label={t('goals.order.title')}
            onPress={() => setIsReordering(true)}
          />
        )
      }
      items={goals}
      getItemKey={(goal) => goal.id}
      renderItem={({ item }) => <GoalCard goal={item} saver={canSpend ? saver : undefined} />}
      emptyState={
        <Card>
          <EmptyState
            icon="flag"
            title={t('goals.list.emptyTitle')}
            message={t(viewer.hasParentRights ? 'goals.list.parentEmptyMessage' : 'goals.list.emptyMessage')}
          />
        </Card>
      }
      afterItems={<TrophyShelf memberId={saver?.id} />}
      footer={
        <ActionButtons
          primary={{
            label: t('goals.form.createTitle'),
            icon: 'add',
            variant: goals.length === 0 ? 'solid' : 'outline',
            onPress: () => navigation.navigate('GoalForm', saver && { memberId: saver.id }),
          }}
        />
      }
    >
      <MemberFilter label={t('goals.list.filter')} value={saver?.id} onChange={setSelectedId} />
      {saver && <SavingsSummaryCard memberId={saver.id} />}
      {saver && isReordering && (
        <GoalOrderSheet goals={goals} memberId={saver.id} onClose={() => setIsReordering(false)} />
      )}
      <GoalCelebration goals={goals} />
    </ListFrame>
  );
}
