/** Written by database triggers on `members` and `family_links`. */
export interface UserAliasTable {
  userId: string;
  familyId: string;
  /** The id of the member or the family link that had `name`. */
  sourceId: string;
  name: string;
}

declare module '../../db/tables' {
  interface Tables {
    userAliases: UserAliasTable;
  }
}
