import { RefusalError } from '@kaurimi/core/api/refusals';
import { taskRefusals } from '@kaurimi/core/api/tasks';
import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import type { TaskPause } from '@kaurimi/core/rules/pauses';
import { v7 as createId } from 'uuid';

import { getMember, requireFound } from '../../context/guards';
import type { FamilyState, FamilyWriteContext } from '../../context/types';
import { updateFamily } from '../family/updateFamily';

export function listActivePauses({ family, today }: FamilyState): TaskPause[] {
  return family.taskPauses.filter(({ endDate }) => endDate === null || endDate >= today);
}

/** Returns the family's pauses with `endedPause` cut off at yesterday. Its past days still protect streaks. */
function truncatePause({ family, today }: FamilyState, endedPause: TaskPause | undefined): TaskPause[] {
  const otherPauses = family.taskPauses.filter((pause) => pause !== endedPause);
  if (!endedPause || endedPause.startDate >= today) return otherPauses;
  return [...otherPauses, { ...endedPause, endDate: addDays(today, -1) }];
}

export async function pauseTasks(
  context: FamilyWriteContext,
  memberId: string | null,
  endDate: CalendarDate | null,
): Promise<TaskPause> {
  if (memberId !== null) getMember(context, memberId);
  if (endDate !== null && endDate < context.today) throw new RefusalError(taskRefusals.pauseInPast);
  const pause = { id: createId(), memberId, startDate: context.today, endDate };
  const replacedPause = listActivePauses(context).find((activePause) => activePause.memberId === memberId);
  await updateFamily(context, {
    taskPauses: JSON.stringify([...truncatePause(context, replacedPause), pause]),
  });
  return pause;
}

export async function resumeTasks(context: FamilyWriteContext, pauseId: string): Promise<void> {
  const pause = requireFound(listActivePauses(context).find(({ id }) => id === pauseId));
  await updateFamily(context, { taskPauses: JSON.stringify(truncatePause(context, pause)) });
}
