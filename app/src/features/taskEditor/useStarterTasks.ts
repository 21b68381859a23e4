import type { MemberProfile } from '@kaurimi/core/api/members';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import {
  type AgeGroup,
  getAgeGroup,
  listStarterTasks,
  PRESELECTED_STARTER_COUNT,
  type StarterTask,
  type StarterTaskKey,
} from '@kaurimi/core/rules/starterTasks';
import { useState } from 'react';

import { useUnsyncedTasks } from '@/features/tasks/useUnsyncedTasks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';
import { toggleItem } from '@/lib/toggleItem';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export interface StarterOption extends StarterTask {
  title: string;
  /** The member already has a task with this title. */
  isAdded: boolean;
  isSelected: boolean;
}

function listPreselectedKeys(ageGroup: AgeGroup): StarterTaskKey[] {
  return listStarterTasks(ageGroup)
    .slice(0, PRESELECTED_STARTER_COUNT)
    .map(({ key }) => key);
}

export function useStarterTasks(member: MemberProfile, onAdded: () => void) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const { tasks, today } = useOverview();
  const existingTasks = [...tasks, ...useUnsyncedTasks()];
  const [ageGroup, setAgeGroup] = useState(getAgeGroup(member.birthday, today));
  const [selectedKeys, setSelectedKeys] = useState(listPreselectedKeys(ageGroup));
  const [rewardMultiplier, setRewardMultiplier] = useState(1);

  const options = listStarterTasks(ageGroup, rewardMultiplier).map((starterTask): StarterOption => {
    const title = t(`taskEditor.templates.${starterTask.key}`);
    const isAdded = existingTasks.some((task) => task.assigneeId === member.id && task.title === title);
    return { ...starterTask, title, isAdded, isSelected: !isAdded && selectedKeys.includes(starterTask.key) };
  });

  const creation = useGuardedMutation({
    mutationFn(selectedOptions: StarterOption[]) {
      const newTasks = selectedOptions.map(({ title, icon, reward, recurrence, weekdays }) => ({
        title,
        icon,
        reward,
        recurrence,
        weekdays,
        assigneeId: member.id,
      }));
      const label = t('taskEditor.queued.starterTasks', { name: member.name });
      return submitAction(taskEndpoints.createBatch, { body: { tasks: newTasks } }, { label });
    },
    onSuccess: onAdded,
  });

  return {
    options,
    // While they are being saved, the selected options already count as added.
    selectedOptions: creation.isPending ? creation.variables : options.filter(({ isSelected }) => isSelected),
    ageGroup,
    rewardMultiplier,
    creation,
    setRewardMultiplier,
    toggleOption: (key: StarterTaskKey) => setSelectedKeys(toggleItem(selectedKeys, key)),
    changeAgeGroup(newAgeGroup: AgeGroup): void {
      setAgeGroup(newAgeGroup);
      setSelectedKeys(listPreselectedKeys(newAgeGroup));
    },
  };
}
