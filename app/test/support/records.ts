import { randomUUID } from 'node:crypto';

export const NOW = '2027-03-01T10:00:00.000Z';
export const TODAY = '2027-03-01';
const FAMILY_ID = randomUUID();

export function buildFamily(fields = {}) {
  return {
    id: FAMILY_ID,
    name: 'The Okafors',
    currencyCode: 'USD',
    coinRate: 10,
    coinRateScaled: 100_000,
    timeZone: 'UTC',
    language: 'en',
    plan: 'free',
    premiumLapsedAt: null,
    streakBasis: 'approval',
    ownerId: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildMember(fields = {}) {
  const role = fields.role ?? 'child';
  return {
    id: randomUUID(),
    familyId: FAMILY_ID,
    userId: role === 'child' ? null : randomUUID(),
    name: 'Mia',
    role,
    hasParentRights: role === 'parent',
    birthday: null,
    avatarUrl: null,
    colorIndex: 0,
    language: 'en',
    spendable: 0,
    held: 0,
    savings: 0,
    goalBalance: 0,
    savePercent: 20,
    interestRatePct: 0,
    interestBasisPoints: 0,
    interestPeriod: 'monthly',
    interestOnGoals: false,
    savingsLocked: false,
    dailySpendLimit: null,
    transferCap: null,
    streakDays: 0,
    lastCompletionDate: null,
    lifetimeEarned: 0,
    rank: 1,
    inviteCode: null,
    ...fields,
  };
}

export function buildTask(fields = {}) {
  return {
    id: randomUUID(),
    familyId: FAMILY_ID,
    title: 'Feed the cat',
    icon: 'cat',
    reward: 50,
    assigneeId: null,
    rotationIds: [],
    recurrence: 'none',
    weekdays: [],
    dueAt: null,
    checklist: [],
    photoRequired: false,
    autoApprove: false,
    createdBy: randomUUID(),
    status: 'open',
    isOverdue: false,
    occurrenceDate: TODAY,
    nextOccurrenceDate: null,
    claimedBy: null,
    requestId: null,
    photoUrl: null,
    rejectionReason: null,
    ...fields,
  };
}

export function buildRequest(fields) {
  return {
    id: randomUUID(),
    familyId: FAMILY_ID,
    type: 'completion',
    refType: 'task',
    refId: null,
    coins: 50,
    title: 'Feed the cat',
    icon: 'cat',
    photoUrl: null,
    status: 'pending',
    decidedBy: null,
    decidedAt: null,
    decisionNote: null,
    createdAt: NOW,
    doneAt: NOW,
    workDate: TODAY,
    isBackdated: false,
    paidCoins: null,
    savePercent: null,
    moneyValue: null,
    senderName: null,
    message: null,
    ...fields,
  };
}

export function buildTransaction(fields) {
  return {
    id: randomUUID(),
    kind: 'reward',
    coins: 40,
    bucket: 'spendable',
    note: 'Feed the cat',
    counterpartyName: null,
    goalId: null,
    causeType: 'completion',
    causeId: randomUUID(),
    isReversal: false,
    createdAt: NOW,
    ...fields,
  };
}

export function buildPage(items) {
  return { items, nextCursor: null };
}
