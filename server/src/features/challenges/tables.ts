import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface ChallengeTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  title: string;
  targetCount: number;
  reward: number;
  endDate: string;
  /** Its length is the progress. The ids let an undo lower only the challenges that its approval raised. */
  countedRequestIds: Generated<string[]>;
  /** The start of the window. */
  createdAt: string;
  wonAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    challenges: ChallengeTable;
  }
}

export type ChallengeRow = Selectable<ChallengeTable>;
