import type { Migration, RawBuilder } from 'kysely';

import { foundationSchema } from './0001_foundation';
import { savingsSchema } from './0002_savings';
import { goalsSchema } from './0003_goals';
import { leaderboardSchema } from './0004_leaderboard';
import { spendingSchema } from './0005_spending';
import { communitySchema } from './0006_community';
import { membersSchema } from './0007_members';
import { notificationsSchema } from './0008_notifications';

function createMigration(statements: RawBuilder<unknown>): Migration {
  return {
    async up(db) {
      await statements.execute(db);
    },
  };
}

/** Applied in key order. A released migration is never edited: add a new one. */
export const migrations: Record<string, Migration> = {
  '0001_foundation': createMigration(foundationSchema),
  '0002_savings': createMigration(savingsSchema),
  '0003_goals': createMigration(goalsSchema),
  '0004_leaderboard': createMigration(leaderboardSchema),
  '0005_spending': createMigration(spendingSchema),
  '0006_community': createMigration(communitySchema),
  '0007_members': createMigration(membersSchema),
  '0008_notifications': createMigration(notificationsSchema),
};
