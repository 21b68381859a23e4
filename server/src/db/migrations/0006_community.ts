import { sql } from 'kysely';

export const communitySchema = sql``;
