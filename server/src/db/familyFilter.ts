import { sql } from 'kysely';

/**
 * A condition on family_id for a query over a recent date range. The subquery hides the id from the planner,
 * which would otherwise expect a very old family to own most recent rows too, and scan its whole history.
 */
export function buildFamilyFilter(familyId: string) {
  return sql<boolean>`family_id = (select ${familyId}::uuid)`;
}
