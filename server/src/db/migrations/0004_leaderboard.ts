import { sql } from 'kysely';

export const leaderboardSchema = sql``;
