import { sql } from 'kysely';

export const goalsSchema = sql``;
