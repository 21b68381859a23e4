import type { DevicePlatform } from '@kaurimi/core/api/auth';
import type { Plan, StreakBasis } from '@kaurimi/core/api/family';
import type { InterestPeriod, Role } from '@kaurimi/core/api/members';
import type { Bucket, CauseType, TransactionKind } from '@kaurimi/core/api/transactions';
import type { Language } from '@kaurimi/core/i18n/languages';
import type { TaskPause } from '@kaurimi/core/rules/pauses';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';

// Column types as this process reads them (see pool.ts): timestamptz is an ISO 8601 string,
// date is YYYY-MM-DD, and bigint is a number.

interface UserTable {
  id: string;
  email: string;
  language: Language;
  createdAt: string;
}

interface FamilyTable {
  id: string;
  name: string;
  currencyCode: string;
  coinRateScaled: number;
  timeZone: string;
  language: Language;
  plan: Plan;
  premiumLapsedAt: string | null;
  ownerId: string | null;
  pinHash: string;
  pinFailureCount: Generated<number>;
  pinLockedUntil: string | null;
  streakBasis: Generated<StreakBasis>;
  /** Stored on the family row because every displayed streak depends on it. Written as JSON text. */
  taskPauses: ColumnType<TaskPause[], string | undefined, string>;
  leaderboardDefaultView: string | null;
  createdAt: string;
  deletedAt: string | null;
}

interface MemberTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  userId: string | null;
  name: string;
  role: Role;
  hasParentRights: boolean;
  birthday: string | null;
  avatarPhotoId: string | null;
  colorIndex: number;
  language: Language;
  // GeneratedAlways makes a query-builder write a type error: only src/ledger changes balances.
  spendable: GeneratedAlways<number>;
  held: GeneratedAlways<number>;
  savings: GeneratedAlways<number>;
  goalBalance: GeneratedAlways<number>;
  lifetimeEarned: GeneratedAlways<number>;
  savePercent: Generated<number>;
  interestBasisPoints: Generated<number>;
  interestPeriod: Generated<InterestPeriod>;
  interestOnGoals: Generated<boolean>;
  savingsLocked: Generated<boolean>;
  starredGoalId: string | null;
  dailySpendLimit: number | null;
  transferCap: number | null;
  streakDays: Generated<number>;
  lastCompletionDate: string | null;
  /** null until a parent chooses. */
  isOnLeaderboard: boolean | null;
  createdAt: string;
  removedAt: string | null;
}

interface SessionTable {
  id: string;
  tokenHash: Buffer;
  userId: string | null;
  memberId: string | null;
  platform: DevicePlatform;
  createdAt: string;
  lastUsedAt: string;
  pinUnlockedUntil: string | null;
}

interface TransactionTable {
  id: GeneratedAlways<number>;
  familyId: string;
  memberId: string;
  kind: TransactionKind;
  bucket: Bucket;
  coins: number;
  goalId: string | null;
  note: string;
  counterpartyName: string | null;
  causeType: CauseType;
  causeId: string;
  causeKey: string;
  isReversal: boolean;
  /** True on goal rows that hold a parent's chip-in. They are not part of the member's goalBalance. */
  isChipIn: Generated<boolean>;
  entryIndex: number;
  /** Non-null on rows that count as earned: the family-local date that they count for. */
  earnedOn: string | null;
  createdAt: string;
}

/** Each feature adds its own tables by augmenting this interface in its tables.ts. */
export interface Tables {
  users: UserTable;
  families: FamilyTable;
  members: MemberTable;
  sessions: SessionTable;
  transactions: TransactionTable;
  signInCodes: { email: string; codeHash: string; failureCount: number; expiresAt: string };
  invites: { memberId: string; codeHash: Buffer; expiresAt: string };
  rateLimits: { keyHash: Buffer; hitCount: number; expiresAt: string };
  idempotencyRecords: {
    keyHash: Buffer;
    familyId: string | null;
    requestHash: Buffer;
    response: Buffer;
    createdAt: string;
  };
}

export type FamilyRow = Omit<
  Selectable<FamilyTable>,
  'pinHash' | 'pinFailureCount' | 'pinLockedUntil' | 'deletedAt'
>;
export type MemberRow = Omit<Selectable<MemberTable>, 'sequence'>;
export type TransactionRow = Selectable<TransactionTable>;
