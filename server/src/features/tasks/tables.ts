import type { IconKey } from '@kaurimi/core/rules/icons';
import type { Recurrence } from '@kaurimi/core/rules/recurrence';
import type { GeneratedAlways, Selectable } from 'kysely';

import { buildSelectList } from '../../db/connection';

interface TaskTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  title: string;
  icon: IconKey;
  reward: number;
  assigneeId: string | null;
  /** Occurrence i belongs to the member at index i modulo the length. */
  rotationIds: string[];
  recurrence: Recurrence;
  weekdays: number[];
  startDate: string;
  /** Family-local HH:mm. null when the task has no deadline. */
  dueTime: string | null;
  checklist: string[];
  photoRequired: boolean;
  /** The parent who turned on automatic approval. null when it is off. */
  autoApprovalSetBy: string | null;
  isProposed: boolean;
  claimedBy: string | null;
  /** The claim is valid only for the occurrence that starts on this date. */
  claimedOccurrenceDate: string | null;
  createdBy: string;
  createdAt: string;
  /** When the schedule or the assignment last changed. Earlier occurrences never count as missed. */
  scheduleChangedAt: string;
  /** Set when a one-time task is approved. */
  completedAt: string | null;
  deletedAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    tasks: TaskTable;
  }
}

export type TaskRow = Selectable<TaskTable>;

export const TASK_COLUMNS = buildSelectList<TaskRow>('tasks', [
  'id',
  'sequence',
  'familyId',
  'title',
  'icon',
  'reward',
  'assigneeId',
  'rotationIds',
  'recurrence',
  'weekdays',
  'startDate',
  'dueTime',
  'checklist',
  'photoRequired',
  'autoApprovalSetBy',
  'isProposed',
  'claimedBy',
  'claimedOccurrenceDate',
  'createdBy',
  'createdAt',
  'scheduleChangedAt',
  'completedAt',
  'deletedAt',
]);
