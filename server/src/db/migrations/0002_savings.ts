import { sql } from 'kysely';

export const savingsSchema = sql``;
