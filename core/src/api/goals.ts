import { z } from 'zod';

import { allowanceSchema } from './allowances';
import { defineEndpoint } from './endpoint';
import {
  coinsSchema,
  createPageSchema,
  dateSchema,
  iconSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  titleSchema,
} from './fields';
import { defineRefusal } from './refusals';
import { approvalRequestSchema } from './requests';

/** The most goals that a member can own before closing or redeeming one. */
export const MAX_OPEN_GOALS = 200;
export const DEFAULT_GOAL_ICON = 'gift';
const MAX_SHARING_MEMBERS = 50;
const MAX_ORDERED_GOALS = 1000;

/** A redeemed goal is `closed`, with `redeemedAt` set. */
export const goalStatusSchema = z.enum(['active', 'reached', 'closed']);
export type GoalStatus = z.infer<typeof goalStatusSchema>;

export const depositSourceSchema = z.enum(['spendable', 'savings']);
export type DepositSource = z.infer<typeof depositSourceSchema>;

const goalPartSchema = z.object({
  memberId: z.string(),
  /** The member's own coins in the goal. */
  coins: z.number(),
  isStarred: z.boolean(),
  /** The goal's index in the member's list. null sorts last. */
  sortIndex: z.number().nullable(),
  /** Whether the member has seen the celebration for the current target. */
  isCelebrated: z.boolean(),
});

export const goalSchema = z.object({
  id: z.string(),
  /** The owner. */
  memberId: z.string(),
  title: z.string(),
  icon: iconSchema,
  photoUrl: z.string().nullable(),
  target: z.number(),
  targetDate: z.string().nullable(),
  /** The coins of all `parts`, plus `chipInCoins`. */
  saved: z.number(),
  chipInCoins: z.number(),
  /** One for the owner, and one for each member who shares the goal. */
  parts: z.array(goalPartSchema),
  status: goalStatusSchema,
  /** The pending purchase request. The goal is frozen while it is set. */
  redemptionRequestId: z.string().nullable(),
  createdAt: z.string(),
  reachedAt: z.string().nullable(),
  redeemedAt: z.string().nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

/** One member's averages over the last four weeks, in coins per week. Estimates, so they can be fractional. */
export const savingPaceSchema = z.object({
  weeklyFromSpendable: z.number(),
  /** Net of the coins that left the goal, so it can be negative. */
  weeklyFromSavings: z.number(),
  /** The saved part of task and challenge rewards, whichever goal it went to. */
  weeklyAutoSaved: z.number(),
  weeklyFromOtherMembers: z.number(),
  /** null when the member has none or it is paused. */
  allowance: allowanceSchema.pick({ amount: true, period: true, startDate: true }).nullable(),
});
export type SavingPace = z.infer<typeof savingPaceSchema>;

const goalFieldsSchema = z.object({
  title: titleSchema,
  target: coinsSchema,
  icon: iconSchema.optional(),
  photoId: idSchema.nullish(),
  targetDate: dateSchema.nullish(),
  /** The members, other than the owner, who save for the goal too. */
  sharedWithIds: z.array(idSchema).max(MAX_SHARING_MEMBERS).optional(),
});

const newGoalSchema = goalFieldsSchema.extend({
  /** The id of the new goal, so that an offline client can fill it before it has synced. */
  id: idSchema.optional(),
  /** Parents only: the owner. Defaults to the caller. */
  memberId: idSchema.optional(),
  isStarred: z.boolean().optional(),
});
export type NewGoal = z.infer<typeof newGoalSchema>;

const goalChangesSchema = goalFieldsSchema.partial();
export type GoalChanges = z.infer<typeof goalChangesSchema>;

const saverSchema = z.object({
  /** Parents only: the member to act for. Defaults to the caller if they have a part, or else the owner. */
  memberId: idSchema.optional(),
});

export const goalRefusals = {
  overTarget: defineRefusal(409, 'over_target', 'goals.refusals.overTarget'),
  alreadyFull: defineRefusal(409, 'over_target', 'goals.refusals.alreadyFull'),
  notReached: defineRefusal(409, 'goal_not_reached', 'goals.refusals.notReached'),
  frozen: defineRefusal(409, 'goal_frozen', 'goals.refusals.frozen'),
  closed: defineRefusal(409, 'goal_closed', 'goals.refusals.closed'),
  tooMany: defineRefusal(409, 'goal_limit', 'goals.refusals.tooMany'),
  ownerRequired: defineRefusal(403, 'forbidden', 'goals.refusals.ownerRequired'),
  ownerCannotLeave: defineRefusal(403, 'forbidden', 'goals.refusals.ownerCannotLeave'),
};

export const goalEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/goals',
    summary: 'List goals, newest first. Without parent rights, only those that the caller has a part in',
    access: 'member',
    query: pageQuerySchema.extend({
      status: z.enum([...goalStatusSchema.options, 'redeemed']).optional(),
      memberId: idSchema.optional(),
    }),
    response: createPageSchema(goalSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/goals/:id',
    summary: 'Get a goal',
    access: 'member',
    params: idParamsSchema,
    response: goalSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/goals',
    summary: 'Create a goal',
    access: 'member',
    body: newGoalSchema,
    response: goalSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/goals/:id',
    summary: 'Edit a goal, as its owner or a parent. Coins above a lowered target go to savings',
    access: 'member',
    params: idParamsSchema,
    body: goalChangesSchema,
    response: goalSchema,
  }),
  deposit: defineEndpoint({
    method: 'POST',
    path: '/goals/:id/deposit',
    summary: 'Move coins into a goal. Refused if they would exceed its target',
    access: 'member',
    params: idParamsSchema,
    body: saverSchema.extend({ coins: coinsSchema, from: depositSourceSchema }),
    response: goalSchema,
  }),
  withdraw: defineEndpoint({
    method: 'POST',
    path: '/goals/:id/withdraw',
    summary: "Move coins from a member's own part of a goal to their savings",
    access: 'member',
    params: idParamsSchema,
    body: saverSchema.extend({ coins: coinsSchema }),
    response: goalSchema,
  }),
  close: defineEndpoint({
    method: 'POST',
    path: '/goals/:id/close',
    summary: "Close a goal, as its owner or a parent. Each part goes to its member's savings",
    access: 'member',
    params: idParamsSchema,
    response: goalSchema,
  }),
  leave: defineEndpoint({
    method: 'POST',
    path: '/goals/:id/leave',
    summary: "Leave a shared goal. The caller's part goes to their savings",
    access: 'member',
    params: idParamsSchema,
  }),
  chipIn: defineEndpoint({
    method: 'POST',
    path: '/goals/:id/chip-in',
    summary: 'Add new coins to a goal. They are cancelled if they ever leave it',
    access: 'parentWithPin',
    params: idParamsSchema,
    body: z.object({ coins: coinsSchema }),
    response: goalSchema,
  }),
  cancelChipIn: defineEndpoint({
    method: 'DELETE',
    path: '/goals/:id/chip-in',
    summary: 'Cancel all coins that parents chipped in to a goal',
    access: 'parentWithPin',
    params: idParamsSchema,
    response: goalSchema,
  }),
  redeem: defineEndpoint({
    method: 'POST',
    path: '/goals/:id/redeem',
    summary: 'Create the purchase request for a reached goal, which freezes the goal',
    access: 'member',
    params: idParamsSchema,
    body: saverSchema,
    response: approvalRequestSchema,
  }),
  markCelebrated: defineEndpoint({
    method: 'POST',
    path: '/goals/:id/celebrated',
    summary: 'Record that the caller has seen the celebration of a reached goal',
    access: 'member',
    params: idParamsSchema,
  }),
  getPace: defineEndpoint({
    method: 'GET',
    path: '/goals/:id/pace',
    summary: "Get the inputs of a goal's forecast",
    access: 'member',
    params: idParamsSchema,
    query: saverSchema,
    response: savingPaceSchema,
  }),
  setStarred: defineEndpoint({
    method: 'PUT',
    path: '/members/:id/starred-goal',
    summary: "Choose the goal that a member's auto-saved coins move into, or null for none",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ goalId: idSchema.nullable() }),
  }),
  setOrder: defineEndpoint({
    method: 'PUT',
    path: '/members/:id/goal-order',
    summary: "Set the order of a member's goals. Ids of other goals are ignored",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ goalIds: z.array(idSchema).min(1).max(MAX_ORDERED_GOALS) }),
  }),
};
