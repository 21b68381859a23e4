import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import { buildSelectList, defineStatement } from '../db/connection';
import type { FamilyRow, MemberRow } from '../db/tables';
import type { FamilySnapshot, FamilyState, TransactionContext } from './types';

const FAMILY_COLUMNS = buildSelectList<FamilyRow>('families', [
  'id',
  'name',
  'currencyCode',
  'coinRateScaled',
  'timeZone',
  'language',
  'plan',
  'premiumLapsedAt',
  'ownerId',
  'streakBasis',
  'taskPauses',
  'leaderboardDefaultView',
  'createdAt',
]);
const MEMBER_COLUMNS = buildSelectList<MemberRow>('members', [
  'id',
  'familyId',
  'userId',
  'name',
  'role',
  'hasParentRights',
  'birthday',
  'avatarPhotoId',
  'colorIndex',
  'language',
  'spendable',
  'held',
  'savings',
  'goalBalance',
  'lifetimeEarned',
  'savePercent',
  'interestBasisPoints',
  'interestPeriod',
  'interestOnGoals',
  'savingsLocked',
  'starredGoalId',
  'dailySpendLimit',
  'transferCap',
  'streakDays',
  'lastCompletionDate',
  'isOnLeaderboard',
  'createdAt',
  'removedAt',
]);

/** Builds an expression whose JSON value is the FamilySnapshot, or null for a deleted family. */
export function buildSnapshotExpression(familyIdSql: string): string {
  return `(
    select json_build_object(
      'family', family,
      'allMembers', array(
        select member from (select ${MEMBER_COLUMNS} from members where family_id = family.id order by sequence) as member
      ),
      'hasWinnableChallenge', exists (select from challenges where family_id = family.id and won_at is null)
    )
    from (select ${FAMILY_COLUMNS} from families where id = ${familyIdSql} and deleted_at is null) as family
  )`;
}

const selectSnapshot = defineStatement<{ snapshot: FamilySnapshot | null }>(
  'select_family_snapshot',
  `select ${buildSnapshotExpression('$1')} as snapshot`,
);
const lockFamily = defineStatement('lock_family', 'select from families where id = $1 for no key update');

export class FamilyNotFoundError extends RefusalError {}

export function createFamilyState(snapshot: FamilySnapshot | null | undefined, now: Date): FamilyState {
  if (!snapshot) throw new FamilyNotFoundError(refusals.notFound);
  const { family, allMembers, hasWinnableChallenge } = snapshot;
  return {
    family,
    allMembers,
    hasWinnableChallenge,
    members: allMembers.filter((member) => member.removedAt === null),
    today: getLocalDate(now, family.timeZone),
  };
}

/** Takes the row lock that serializes all writes of a family, then reads its state. */
export async function lockFamilyState(context: TransactionContext, familyId: string): Promise<FamilyState> {
  context.changedFamilyIds.add(familyId);
  // Two statements: a single one would read balances from a snapshot that predates the lock.
  const [, [row]] = await Promise.all([
    context.runStatement(lockFamily, [familyId]),
    context.runStatement(selectSnapshot, [familyId]),
  ]);
  return createFamilyState(row?.snapshot, context.now);
}
