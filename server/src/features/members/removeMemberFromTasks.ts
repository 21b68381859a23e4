import type { MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { saveClaim } from '../tasks/claims';
import { listRotationOrder, loadOccurrenceStates, type OccurrenceState } from '../tasks/occurrenceState';
import { listActivePauses, resumeTasks } from '../tasks/pauses';
import { listCurrentTasks } from '../tasks/queries';
import { updateTask } from '../tasks/updateTask';

/** The other members keep their order. A single remaining member becomes the assignee. */
async function leaveRotation(
  context: MemberWriteContext,
  { task, occurrence }: OccurrenceState,
  member: MemberRow,
): Promise<void> {
  const rotationIds = listRotationOrder(context, task, occurrence).filter((id) => id !== member.id);
  await updateTask(context, task, rotationIds.length > 1 ? { rotationIds } : { assigneeId: rotationIds[0] });
}

/** Deletes the member's own tasks, and takes them out of rotations, claims and pauses. */
export async function removeMemberFromTasks(context: MemberWriteContext, member: MemberRow): Promise<void> {
  const tasks = await listCurrentTasks(context);
  for (const state of await loadOccurrenceStates(context, tasks, context.today)) {
    const { id, assigneeId, rotationIds, claimedBy } = state.task;
    const assigneeIds = rotationIds.length > 0 ? rotationIds : [assigneeId];
    if (assigneeIds.every((memberId) => memberId === member.id)) {
      await context.db.updateTable('tasks').set({ deletedAt: context.nowIso }).where('id', '=', id).execute();
    } else if (rotationIds.includes(member.id)) {
      await leaveRotation(context, state, member);
    }
    if (claimedBy === member.id) await saveClaim(context, state, null);
  }

  const pause = listActivePauses(context).find(({ memberId }) => memberId === member.id);
  if (pause) await resumeTasks(context, pause.id);
}
