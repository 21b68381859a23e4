import type { Member } from '@kaurimi/core/api/members';
import type { Task } from '@kaurimi/core/api/tasks';
import { useState } from 'react';

import { MemberChoice } from '@/components/form/MemberChoice';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { useLocale } from '@/lib/i18n/useLocale';

import { useTaskActions } from '../useTaskActions';
import { SplitTiles } from './SplitTiles';

interface CompleteForMemberFormProps {
  task: Task;
  members: Member[];
  onSubmitted(): void;
}

export function CompleteForMemberForm({ task, members, onSubmitted }: CompleteForMemberFormProps) {
  const { t } = useLocale();
  const { completeTask } = useTaskActions();
  // With several members nobody is preselected, so that an accidental tap cannot pay the wrong one.
  const [memberId, setMemberId] = useState(members.length === 1 ? members[0]?.id : undefined);
  const member = members.find(({ id }) => id === memberId);

  function submitCompletion(): void {
    completeTask(task, { memberId, approve: true });
    onSubmitted();
  }

  return (
    <>
      <MemberChoice
        label={t('tasks.completeFor.member')}
        members={members}
        value={memberId ?? ''}
        onChange={setMemberId}
      />
      {member && <SplitTiles coins={task.reward} savePercent={member.savePercent} />}
      <ActionButtons
        primary={{ label: t('tasks.completeFor.submit'), onPress: submitCompletion, isDisabled: !member }}
      />
    </>
  );
}
