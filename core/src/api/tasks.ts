import { z } from 'zod';

import { createIssueMessage } from '../i18n/describeIssue';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  dateSchema,
  iconSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  rewardSchema,
  titleSchema,
} from './fields';
import { defineRefusal } from './refusals';
import { approvalRequestSchema } from './requests';

export const MAX_CHECKLIST_ITEMS = 8;
export const MAX_BACKDATE_DAYS = 7;
const MAX_ROTATION_MEMBERS = 50;
const MAX_BATCH_TASKS = 50;

export const recurrenceSchema = z.enum(['none', 'daily', 'weekly', 'monthly']);

/** `scheduled`: today is not one of its weekdays. `paused`: a holiday pause covers today. */
export const taskStatusSchema = z.enum([
  'open',
  'claimed',
  'done',
  'approved',
  'rejected',
  'proposed',
  'scheduled',
  'paused',
]);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

/** True while the current occurrence is expected and not yet done. */
export function isActionableStatus(status: TaskStatus): boolean {
  return status === 'open' || status === 'claimed' || status === 'rejected';
}

/** A task with the state of its current occurrence. The id stays the same across occurrences. */
export const taskSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  title: z.string(),
  icon: iconSchema,
  reward: z.number(),
  /** For a rotation, the member whose turn it is. null when the task is open to all. */
  assigneeId: z.string().nullable(),
  /** In turn order, starting with the current assignee. */
  rotationIds: z.array(z.string()),
  recurrence: recurrenceSchema,
  weekdays: z.array(z.number()),
  dueAt: z.string().nullable(),
  checklist: z.array(z.string()),
  photoRequired: z.boolean(),
  autoApprove: z.boolean(),
  createdBy: z.string(),
  status: taskStatusSchema,
  isOverdue: z.boolean(),
  /** The first date of the current occurrence, or of the upcoming one when `scheduled`. */
  occurrenceDate: z.string(),
  /** When the task re-opens. null if it does not recur. */
  nextOccurrenceDate: z.string().nullable(),
  /** Who claimed or completed the current occurrence. */
  claimedBy: z.string().nullable(),
  /** The completion or proposal behind the status. */
  requestId: z.string().nullable(),
  /** Present once done: the frozen reward, or the amount paid. Either can differ from `reward`. */
  completionCoins: z.number().optional(),
  photoUrl: z.string().nullable(),
  rejectionReason: z.string().nullable(),
});
export type Task = z.infer<typeof taskSchema>;

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

const taskFieldsSchema = z.object({
  title: titleSchema,
  reward: rewardSchema,
  icon: iconSchema.optional(),
  assigneeId: idSchema.nullish(),
  rotationIds: z.array(idSchema).max(MAX_ROTATION_MEMBERS).overwrite(removeDuplicates).optional(),
  recurrence: recurrenceSchema.optional(),
  /** ISO weekdays (1 is Monday). Applies when `recurrence` is `daily`. */
  weekdays: z.array(z.number().min(1).max(7).int()).max(7).overwrite(removeDuplicates).optional(),
  /** The first due instant. Later occurrences keep its local time, and its weekday or day of the month. */
  dueAt: instantSchema.nullish(),
  checklist: z.array(titleSchema).max(MAX_CHECKLIST_ITEMS).optional(),
  photoRequired: z.boolean().optional(),
  autoApprove: z.boolean().optional(),
});

function hasOneAssignmentMode(body: {
  assigneeId?: string | null;
  rotationIds?: string[];
  allChildren?: boolean;
}) {
  return [body.assigneeId, body.rotationIds?.length, body.allChildren].filter(Boolean).length <= 1;
}

const assignmentIssue = { path: ['assigneeId'], ...createIssueMessage('validation.oneAssignment') };

const newTaskSchema = taskFieldsSchema
  .extend({ allChildren: z.boolean().optional() })
  .refine(hasOneAssignmentMode, assignmentIssue);
export type NewTask = z.infer<typeof newTaskSchema>;

const taskChangesSchema = taskFieldsSchema.partial().refine(hasOneAssignmentMode, assignmentIssue);
export type TaskChanges = z.infer<typeof taskChangesSchema>;

const completionInputSchema = z.object({
  /** The id of the new request, so that an offline client can cancel it before it has synced. */
  requestId: idSchema.optional(),
  doneAt: instantSchema.optional(),
  photoId: idSchema.nullish(),
  /** Parents only: who did the work. Defaults to the assignee, or else the caller. */
  memberId: idSchema.optional(),
  /** Parents only: also approve the completion, in the same transaction. */
  approve: z.boolean().optional(),
});
export type CompletionInput = z.infer<typeof completionInputSchema>;

export const taskPauseSchema = z.object({
  id: z.string(),
  memberId: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string().nullable(),
});

/** `open`: the occurrence has not ended yet. */
export const assignmentStatusSchema = z.enum(['approved', 'pending', 'missed', 'open', 'paused']);
export type AssignmentStatus = z.infer<typeof assignmentStatusSchema>;

export const weekGridSchema = z.object({
  startDate: z.string(),
  rows: z.array(
    z.object({
      taskId: z.string(),
      title: z.string(),
      icon: iconSchema,
      /** Monday to Sunday. null where nothing was due or done. */
      days: z.array(assignmentStatusSchema.nullable()),
    }),
  ),
});
export type WeekGrid = z.infer<typeof weekGridSchema>;

export const taskRefusals = {
  assignedToOther: defineRefusal(403, 'forbidden', 'refusals.taskAssignedToOther'),
  alreadyClaimed: defineRefusal(409, 'already_claimed', 'refusals.taskAlreadyClaimed'),
  alreadyDone: defineRefusal(409, 'already_done', 'refusals.taskAlreadyDone'),
  notScheduled: defineRefusal(409, 'task_not_open', 'refusals.taskNotScheduled'),
  stillProposed: defineRefusal(409, 'task_not_open', 'refusals.taskStillProposed'),
  photoRequired: defineRefusal(400, 'photo_required', 'refusals.taskPhotoRequired'),
  doneInFuture: defineRefusal(400, 'invalid_done_at', 'refusals.taskDoneInFuture'),
  doneTooLongAgo: defineRefusal(400, 'invalid_done_at', 'refusals.taskDoneTooLongAgo'),
  doneBeforeCreation: defineRefusal(400, 'invalid_done_at', 'refusals.taskDoneBeforeCreation'),
  noChildren: defineRefusal(409, 'no_children', 'refusals.taskNoChildren'),
  pauseInPast: defineRefusal(400, 'invalid_input', 'refusals.pauseInPast'),
};

export const taskEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/tasks',
    summary:
      "List tasks, newest first. Without parent rights, only the caller's own and those open to all. `status=open` includes rejected tasks",
    access: 'member',
    query: pageQuerySchema.extend({ status: taskStatusSchema.optional() }),
    response: createPageSchema(taskSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/tasks',
    summary: 'Create a task, or one copy per child with `allChildren`',
    access: 'parent',
    body: newTaskSchema,
    response: createPageSchema(taskSchema),
  }),
  createBatch: defineEndpoint({
    method: 'POST',
    path: '/tasks/batch',
    summary: 'Create several tasks in one transaction',
    access: 'parent',
    body: z.object({ tasks: z.array(newTaskSchema).min(1).max(MAX_BATCH_TASKS) }),
    response: createPageSchema(taskSchema),
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Edit a task. Pending completions keep their frozen reward',
    access: 'parent',
    params: idParamsSchema,
    body: taskChangesSchema,
    response: taskSchema,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Delete a task. Pending completions and history stay',
    access: 'parent',
    params: idParamsSchema,
  }),
  claim: defineEndpoint({
    method: 'POST',
    path: '/tasks/:id/claim',
    summary: 'Claim the current occurrence. Has no effect when `claimedAt` is in an earlier one',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ claimedAt: instantSchema.optional() }),
    response: taskSchema,
  }),
  releaseClaim: defineEndpoint({
    method: 'DELETE',
    path: '/tasks/:id/claim',
    summary: "Release the caller's claim. A parent may release anyone's",
    access: 'member',
    params: idParamsSchema,
    response: taskSchema,
  }),
  complete: defineEndpoint({
    method: 'POST',
    path: '/tasks/:id/done',
    summary: 'Mark the occurrence of `doneAt` as done, which creates a completion request',
    access: 'member',
    params: idParamsSchema,
    body: completionInputSchema,
    response: approvalRequestSchema,
  }),
  propose: defineEndpoint({
    method: 'POST',
    path: '/proposals',
    summary: 'Propose a task for oneself',
    access: 'member',
    body: z.object({ title: titleSchema, reward: rewardSchema, icon: iconSchema.optional() }),
    response: approvalRequestSchema,
  }),
  pause: defineEndpoint({
    method: 'POST',
    path: '/task-pauses',
    summary: "Pause one member's tasks, or the family's, from today. Replaces their current pause",
    access: 'parent',
    body: z.object({ memberId: idSchema.nullish(), endDate: dateSchema.nullish() }),
    response: taskPauseSchema,
  }),
  resume: defineEndpoint({
    method: 'DELETE',
    path: '/task-pauses/:id',
    summary: 'End a pause, so that tasks are expected again from today',
    access: 'parent',
    params: idParamsSchema,
  }),
  getWeekGrid: defineEndpoint({
    method: 'GET',
    path: '/members/:id/week',
    summary: "Get a member's tasks by day for the week of `date`",
    access: 'member',
    params: idParamsSchema,
    query: z.object({ date: dateSchema.optional() }),
    response: weekGridSchema,
  }),
};
