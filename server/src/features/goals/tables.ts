import type { IconKey } from '@kaurimi/core/rules/icons';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

// Coin columns are GeneratedAlways, which makes a query-builder write a type error: only src/ledger changes them.

export interface GoalTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  /** The owner. */
  memberId: string;
  title: string;
  icon: IconKey;
  photoId: string | null;
  target: number;
  targetDate: string | null;
  saved: GeneratedAlways<number>;
  redemptionRequestId: string | null;
  createdAt: string;
  reachedAt: string | null;
  redeemedAt: string | null;
  closedAt: string | null;
}

interface GoalPartTable {
  goalId: string;
  memberId: string;
  coins: GeneratedAlways<number>;
  /** Non-zero only on the owner's part, because chip-ins are posted to the owner's ledger. */
  chipInCoins: GeneratedAlways<number>;
  sortIndex: number | null;
  /** The highest target whose celebration the member has seen. */
  celebratedTarget: Generated<number>;
}

declare module '../../db/tables' {
  interface Tables {
    goals: GoalTable;
    goalParts: GoalPartTable;
  }
}

export type GoalPartRow = Omit<Selectable<GoalPartTable>, 'goalId'>;

export interface GoalRow extends Selectable<GoalTable> {
  /** The owner's part is first. */
  parts: GoalPartRow[];
}
