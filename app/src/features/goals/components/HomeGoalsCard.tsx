import { Fragment } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useOrderedGoals } from '../useGoals';
import { GoalRow } from './GoalRow';

const MAX_LISTED_GOALS = 3;

/** A member's first goals with their bars, or a prompt to create one. */
export function HomeGoalsCard({ memberId }: { memberId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const goals = useOrderedGoals(memberId);
  return (
    <Card overline={t('navigation.tabs.Goals')} title={t('goals.home.title')}>
      {goals.length === 0 && (
        <ListRow
          leading={<EmojiTile icon="bike" size={56} />}
          title={t('goals.home.create')}
          subtitle={t('goals.home.createHint')}
          onPress={() => navigation.navigate('GoalForm', { memberId })}
        />
      )}
      {goals.slice(0, MAX_LISTED_GOALS).map((goal, index) => (
        <Fragment key={goal.id}>
          {index > 0 && <Separator />}
          <GoalRow goal={goal} memberId={memberId} />
        </Fragment>
      ))}
      {goals.length > MAX_LISTED_GOALS && (
        <Button
          variant="outline"
          label={t('goals.home.seeAll', { count: goals.length })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Goals' }, { pop: true })}
        />
      )}
    </Card>
  );
}
