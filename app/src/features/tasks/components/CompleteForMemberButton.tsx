import type { Member } from '@kaurimi/core/api/members';
import type { Task } from '@kaurimi/core/api/tasks';
import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';

import { CompleteForMemberForm } from './CompleteForMemberForm';

interface CompleteForMemberButtonProps {
  task: Task;
  /** The other members who may complete `task`. */
  members: Member[];
  isPrimary: boolean;
}

/** Lets a parent record and pay the work of a member who has no device. */
export function CompleteForMemberButton({ task, members, isPrimary }: CompleteForMemberButtonProps) {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = members.length === 1 ? members[0]?.name : undefined;
  const label = name ? t('tasks.completeFor.named', { name }) : t('tasks.completeFor.anyone');
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Button
        variant={isPrimary ? 'solid' : 'outline'}
        isLarge={isPrimary}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} description={t('tasks.completeFor.description')} onClose={closeSheet}>
          <CompleteForMemberForm task={task} members={members} onSubmitted={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
