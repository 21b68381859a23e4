import { sql } from 'kysely';

export const spendingSchema = sql``;
