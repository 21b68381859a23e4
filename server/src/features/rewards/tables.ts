export interface BadgeTable {
  id: string;
  memberId: string;
  code: string;
  earnedAt: string;
}

declare module '../../db/tables' {
  interface Tables {
    badges: BadgeTable;
  }
}
