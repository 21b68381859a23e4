import { type Goal, goalEndpoints } from '@kaurimi/core/api/goals';

import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/layout/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';

import { GoalPicture } from './GoalPicture';

interface GoalOrderSheetProps {
  goals: Goal[];
  memberId: string;
  onClose(): void;
}

/** Uses buttons instead of dragging, so that a small child and a screen reader can both reorder. */
export function GoalOrderSheet({ goals, memberId, onClose }: GoalOrderSheetProps) {
  const { t } = useLocale();
  const queue = useActionQueue();

  function moveGoal(goal: Goal, newIndex: number): void {
    const goalIds = goals.map(({ id }) => id).filter((id) => id !== goal.id);
    goalIds.splice(newIndex, 0, goal.id);
    queue.enqueue(
      goalEndpoints.setOrder,
      { params: { id: memberId }, body: { goalIds } },
      { label: t('goals.order.title') },
    );
  }

  return (
    <Sheet title={t('goals.order.title')} description={t('goals.order.hint')} onClose={onClose}>
      {goals.map((goal, index) => (
        <ListRow
          key={goal.id}
          leading={<GoalPicture goal={goal} size={44} />}
          title={goal.title}
          trailing={
            <Row gap="xxs">
              <IconButton
                icon="arrow-up"
                color="accent"
                label={t('goals.order.moveUp', { title: goal.title })}
                isDisabled={index === 0}
                onPress={() => moveGoal(goal, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                color="accent"
                label={t('goals.order.moveDown', { title: goal.title })}
                isDisabled={index === goals.length - 1}
                onPress={() => moveGoal(goal, index + 1)}
              />
            </Row>
          }
        />
      ))}
    </Sheet>
  );
}
