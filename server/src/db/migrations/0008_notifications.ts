import { sql } from 'kysely';

export const notificationsSchema = sql``;
