import { z } from 'zod';

import { LEADERBOARD_PERIODS, REPEATING_PERIODS } from '../rules/leaderboardPeriod';
import { LEADERBOARD_VIEWS } from '../rules/leaderboardViews';
import { HIGHLIGHT_TYPES } from '../rules/recap';
import { defineEndpoint } from './endpoint';
import { createPageSchema, dateSchema, iconSchema, idParamsSchema, idSchema } from './fields';
import { defineRefusal } from './refusals';

const MAX_MEMBER_CHANGES = 500;

const viewSchema = z.enum(LEADERBOARD_VIEWS);
const repeatingPeriodSchema = z.enum(REPEATING_PERIODS).default('week');
/** `date` is any day in the period. It defaults to today, or to the day on which Premium lapsed. */
const dateQuerySchema = z.object({ date: dateSchema.optional() });
const periodQuerySchema = dateQuerySchema.extend({ period: z.enum(LEADERBOARD_PERIODS).default('week') });
const rangeSchema = z.object({ startDate: z.string(), endDate: z.string() });
const periodCoinsSchema = z.object({ startDate: z.string(), coins: z.number() });

const leaderboardRowSchema = z.object({
  memberId: z.string(),
  coins: z.number(),
  /** Ties share a place (1, 1, 3). null with no coins. */
  place: z.number().nullable(),
  /** The place in the period before. Always null for all time. */
  previousPlace: z.number().nullable(),
  /** Coins that wait for approval. Not included in `coins`. */
  pendingCoins: z.number(),
  taskCount: z.number(),
  /** As of today, whatever the period. So is `rank`. */
  streakDays: z.number(),
  rank: z.number(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

const leaderboardSchema = rangeSchema.extend({
  period: z.enum(LEADERBOARD_PERIODS),
  /** True while work from the period waits for approval. */
  isProvisional: z.boolean(),
  views: z.array(viewSchema),
  defaultView: viewSchema,
  rows: z.array(leaderboardRowSchema),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

const earningSchema = z.object({
  /** The id of the completion request or of the challenge. */
  id: z.string(),
  title: z.string(),
  /** null for a challenge. */
  icon: iconSchema.nullable(),
  coins: z.number(),
});
export type Earning = z.infer<typeof earningSchema>;

const breakdownSchema = rangeSchema.extend({
  coins: z.number(),
  /** Newest first. Empty for all time, which has `months` instead. */
  days: z.array(z.object({ date: z.string(), coins: z.number(), earnings: z.array(earningSchema) })),
  months: z.array(periodCoinsSchema.extend({ taskCount: z.number() })),
  pendingEarnings: z.array(earningSchema),
});
export type Breakdown = z.infer<typeof breakdownSchema>;

const personalBestRowSchema = z.object({
  memberId: z.string(),
  coins: z.number(),
  averageCoins: z.number(),
  percentOfAverage: z.number().nullable(),
  /** By `percentOfAverage`. */
  place: z.number().nullable(),
  /** The best week that has ended. */
  recordWeek: periodCoinsSchema.nullable(),
});
export type PersonalBestRow = z.infer<typeof personalBestRowSchema>;

const followThroughRowSchema = z.object({
  memberId: z.string(),
  /** Includes tasks that wait for approval. */
  doneCount: z.number(),
  /** Done plus missed. A task that can still be done is not counted. */
  dueCount: z.number(),
  percent: z.number().nullable(),
  place: z.number().nullable(),
});
export type FollowThroughRow = z.infer<typeof followThroughRowSchema>;

const pastPeriodSchema = rangeSchema.extend({
  winnerIds: z.array(z.string()),
  winningCoins: z.number(),
  isProvisional: z.boolean(),
});
export type PastPeriod = z.infer<typeof pastPeriodSchema>;

const recapSchema = rangeSchema.extend({
  isProvisional: z.boolean(),
  highlights: z.array(z.object({ memberId: z.string(), type: z.enum(HIGHLIGHT_TYPES), count: z.number() })),
});
export type Recap = z.infer<typeof recapSchema>;

const settingsSchema = z.object({
  /** null lets `getDefaultView` select by the members' roles. */
  defaultView: viewSchema.nullable(),
  members: z.array(z.object({ memberId: idSchema, isOnBoard: z.boolean() })),
});
export type LeaderboardSettings = z.infer<typeof settingsSchema>;

export const leaderboardRefusals = {
  afterLapse: defineRefusal(403, 'plan_limit', 'leaderboard.refusals.afterLapse'),
};

export const leaderboardEndpoints = {
  get: defineEndpoint({
    method: 'GET',
    path: '/leaderboard',
    summary: 'Rank members by the coins earned in a week, a month or all time (Premium)',
    access: 'member',
    query: periodQuerySchema,
    response: leaderboardSchema,
  }),
  getBreakdown: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/members/:id',
    summary: "List the tasks and days behind a member's coins (Premium)",
    access: 'member',
    params: idParamsSchema,
    query: periodQuerySchema,
    response: breakdownSchema,
  }),
  getPersonalBests: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/personal-bests',
    summary: "Compare each member's week with their own four-week average and record (Premium)",
    access: 'member',
    query: dateQuerySchema,
    response: z.object({ rows: z.array(personalBestRowSchema) }),
  }),
  getFollowThrough: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/follow-through',
    summary: 'Rank members by the share of their own assigned tasks that got done (Premium)',
    access: 'member',
    query: dateQuerySchema.extend({ period: repeatingPeriodSchema }),
    response: z.object({ rows: z.array(followThroughRowSchema) }),
  }),
  getTrend: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/trend',
    summary: "Get the board's total for the eight weeks up to `date`, oldest first (Premium)",
    access: 'member',
    query: dateQuerySchema,
    response: z.object({ weeks: z.array(periodCoinsSchema) }),
  }),
  listHistory: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/history',
    summary: 'List the weeks or months that have ended, with their winners, newest first (Premium)',
    access: 'member',
    query: z.object({ period: repeatingPeriodSchema, cursor: dateSchema.optional() }),
    response: createPageSchema(pastPeriodSchema),
  }),
  listWins: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/wins',
    summary: 'Count the weeks or months that each member won (Premium)',
    access: 'member',
    query: z.object({ period: repeatingPeriodSchema }),
    response: createPageSchema(z.object({ memberId: z.string(), winCount: z.number() })),
  }),
  getRecap: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/recap',
    summary: 'Get one highlight for each member who did anything in a week (Premium)',
    access: 'member',
    query: dateQuerySchema,
    response: recapSchema,
  }),
  getSettings: defineEndpoint({
    method: 'GET',
    path: '/leaderboard/settings',
    summary: 'Get who is on the board and which view opens first (Premium)',
    access: 'parent',
    response: settingsSchema,
  }),
  updateSettings: defineEndpoint({
    method: 'PATCH',
    path: '/leaderboard/settings',
    summary:
      'Change who is on the board and which view opens first. Unlisted members stay as they are (Premium)',
    access: 'parentWithPin',
    body: settingsSchema.extend({ members: settingsSchema.shape.members.max(MAX_MEMBER_CHANGES) }).partial(),
    response: settingsSchema,
  }),
};
