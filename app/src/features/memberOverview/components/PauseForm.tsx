import { taskEndpoints } from '@kaurimi/core/api/tasks';
import type { TaskPause } from '@kaurimi/core/rules/pauses';
import { useState } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

interface PauseFormProps {
  memberId: string | null;
  /** The active pause that this form replaces. */
  pause: TaskPause | undefined;
  onSaved(): void;
}

export function PauseForm({ memberId, pause, onSaved }: PauseFormProps) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const { today } = useOverview();
  const [endDate, setEndDate] = useState(pause?.endDate ?? null);
  const submission = useGuardedMutation({
    mutationFn: () =>
      submitAction(
        taskEndpoints.pause,
        { body: { memberId, endDate } },
        { label: t('approvals.pause.open') },
      ),
    onSuccess: onSaved,
  });
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('approvals.pause.endDate')}
        hint={t('approvals.pause.endDateHint')}
        minimumDate={today}
        value={endDate}
        onChange={setEndDate}
        isClearable
      />
      <SubmitButtons
        label={t(pause ? 'common.save' : 'approvals.pause.submit')}
        onPress={submission.mutate}
        mutation={submission}
      />
    </>
  );
}
