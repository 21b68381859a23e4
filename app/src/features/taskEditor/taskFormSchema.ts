import { createTextSchema, dateSchema, iconSchema, titleSchema } from '@kaurimi/core/api/fields';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import { MAX_TITLE_LENGTH } from '@kaurimi/core/rules/limits';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { rewardInputSchema } from '@/components/form/coinInputSchemas';

const MIN_ROTATION_MEMBERS = 2;

/** The values of `assignment` other than a member id. */
export const ASSIGNMENT_MODES = { allChildren: 'allChildren', openToAll: 'openToAll', rotation: 'rotation' };

/** `weekdays` is the API's `daily`, restricted to chosen weekdays. */
export const REPEAT_MODES = ['none', 'daily', 'weekdays', 'weekly', 'monthly'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export function isDailyMode(repeat: RepeatMode): repeat is 'daily' | 'weekdays' {
  return repeat === 'daily' || repeat === 'weekdays';
}

export const taskFormSchema = z
  .object({
    title: titleSchema,
    icon: iconSchema,
    reward: rewardInputSchema,
    assignment: z.string(),
    rotationIds: z.array(z.string()),
    repeat: z.enum(REPEAT_MODES),
    weekdays: z.array(z.number()),
    /** In the family's time zone, as is `dueTime`. */
    dueDate: dateSchema.nullable(),
    dueTime: z.string().nullable(),
    checklist: z.array(z.object({ text: createTextSchema(MAX_TITLE_LENGTH) })),
    photoRequired: z.boolean(),
    autoApprove: z.boolean(),
  })
  .refine(
    ({ assignment, rotationIds }) =>
      assignment !== ASSIGNMENT_MODES.rotation || rotationIds.length >= MIN_ROTATION_MEMBERS,
    { path: ['rotationIds'], ...createIssueMessage('validation.minItems', { limit: MIN_ROTATION_MEMBERS }) },
  )
  .refine(({ assignment, repeat }) => assignment !== ASSIGNMENT_MODES.rotation || repeat !== 'none', {
    path: ['repeat'],
    ...createIssueMessage('taskEditor.form.rotationNeedsRepeat'),
  })
  .refine(({ repeat, weekdays }) => repeat !== 'weekdays' || weekdays.length > 0, {
    path: ['weekdays'],
    ...createIssueMessage('validation.minItems', { limit: 1 }),
  });

export type TaskFormInput = z.input<typeof taskFormSchema>;
export type TaskFormOutput = z.output<typeof taskFormSchema>;

export interface TaskFieldsProps {
  control: Control<TaskFormInput, unknown, TaskFormOutput>;
}
