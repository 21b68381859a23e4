import type { GeneratedAlways, Selectable } from 'kysely';

interface FamilyLinkTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  /** null until a relative enters the code. */
  relativeUserId: string | null;
  relativeName: string;
  /** May include members who were removed later. */
  memberIds: string[];
  /** null once the code is used. */
  codeHash: Buffer | null;
  codeExpiresAt: string;
}

declare module '../../db/tables' {
  interface Tables {
    familyLinks: FamilyLinkTable;
  }
}

export type FamilyLinkRow = Selectable<FamilyLinkTable>;
