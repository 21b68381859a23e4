import { listTaskDistances } from '@kaurimi/core/rules/goalDistance';
import { countMissingCoins } from '@kaurimi/core/rules/goals';

import { Card } from '@/components/ui/Card';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { GoalSaverProps } from '../types';

/** Renders nothing when the saver has no task. */
export function TaskDistanceCard({ goal, saver }: GoalSaverProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const distances = listTaskDistances(useOverview().tasks, saver.id, countMissingCoins(goal));
  if (distances.length === 0) return null;
  return (
    <Card
      overline={t('goals.distance.overline')}
      title={t('goals.distance.title')}
      description={t('goals.distance.hint')}
    >
      {distances.map(({ task, completionCount: count }, index) => (
        <ListRow
          key={task.id}
          leading={<EmojiTile icon={task.icon} />}
          title={t(index === 0 ? 'goals.distance.times' : 'goals.distance.orTimes', { count })}
          subtitle={task.title}
          onPress={() => navigation.navigate('Task', { taskId: task.id })}
        />
      ))}
    </Card>
  );
}
