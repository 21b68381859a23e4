import { sql } from 'kysely';

export const membersSchema = sql``;
