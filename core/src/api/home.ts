import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { familySchema } from './family';
import { languageSchema } from './fields';
import { goalSchema } from './goals';
import { memberProfileSchema, memberSchema } from './members';
import { approvalRequestSchema } from './requests';
import { taskPauseSchema, taskSchema } from './tasks';

export const overviewSchema = z.object({
  family: familySchema,
  /** The current date in the family's time zone. */
  today: z.string(),
  viewer: memberSchema,
  /** Every current member. */
  profiles: z.array(memberProfileSchema),
  /** The members whose balances the viewer may see: all for a parent, otherwise only the viewer. */
  members: z.array(memberSchema),
  /** Oldest first. Excludes one-time tasks approved more than a day ago. */
  tasks: z.array(taskSchema),
  activePauses: z.array(taskPauseSchema),
  /** The goals that are not closed, oldest first: all for a parent, otherwise those the viewer has a part in. */
  goals: z.array(goalSchema),
  /** Oldest first. */
  pendingRequests: z.array(approvalRequestSchema),
  /** The viewer's own latest approved completions, newest first. */
  recentRewards: z.array(approvalRequestSchema),
  unreadNotificationCount: z.number(),
});
export type Overview = z.infer<typeof overviewSchema>;

export const homeSchema = z.object({
  /** null on a device that joined by invite code and has not confirmed an e-mail address. */
  user: z.object({ id: z.string(), email: z.string() }).nullable(),
  language: languageSchema,
  /** True when the user has no family but is linked to one as a relative. */
  isRelative: z.boolean(),
  /** null until the user creates or joins a family. */
  overview: overviewSchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;

export const homeEndpoints = {
  get: defineEndpoint({
    method: 'GET',
    path: '/home',
    summary: 'Get the caller and everything that their Home screen shows',
    access: 'session',
    response: homeSchema,
  }),
};
