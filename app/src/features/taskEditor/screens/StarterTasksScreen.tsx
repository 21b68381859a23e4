import { useState } from 'react';

import { MemberChoice } from '@/components/form/MemberChoice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useUnsyncedTasks } from '@/features/tasks/useUnsyncedTasks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { StarterTaskPicker } from '../components/StarterTaskPicker';

export function StarterTasksScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { viewer, members, tasks } = useOverview();
  const existingTasks = [...tasks, ...useUnsyncedTasks()];
  const children = members.filter(({ role }) => role === 'child');
  const childrenWithoutTasks = children.filter(
    ({ id }) => !existingTasks.some((task) => task.assigneeId === id),
  );
  const [childId, setChildId] = useState(childrenWithoutTasks[0]?.id);
  const [previousChildName, setPreviousChildName] = useState<string | null>(null);
  const child = children.find(({ id }) => id === childId) ?? children[0];
  const title = t('taskEditor.starter.title');

  if (!viewer.hasParentRights) return <UnavailableFrame title={title} />;
  if (!child) {
    return (
      <ScreenFrame title={title}>
        <EmptyState
          icon="person-add"
          title={t('taskEditor.starter.noChildren')}
          message={t('refusals.taskNoChildren')}
          action={{ label: t('approvals.setup.addMember'), onPress: () => navigation.navigate('AddMember') }}
        />
      </ScreenFrame>
    );
  }

  const showNextChild = () => {
    const nextChild = childrenWithoutTasks.find(({ id }) => id !== child.id);
    if (!nextChild) return navigation.goBack();
    setPreviousChildName(child.name);
    setChildId(nextChild.id);
  };

  return (
    <StarterTaskPicker key={child.id} member={child} onAdded={showNextChild}>
      {previousChildName && (
        <Notice tone="good" message={t('taskEditor.starter.addedFor', { name: previousChildName })} />
      )}
      {children.length > 1 && (
        <MemberChoice
          label={t('common.role.child')}
          members={children}
          value={child.id}
          onChange={setChildId}
        />
      )}
    </StarterTaskPicker>
  );
}
