import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import { buildSelectList, defineWideSelect, type Statement } from '../db/connection';
import type { FamilyRow, MemberRow } from '../db/tables';
import type { BaseContext, FamilyState, TransactionContext } from './types';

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

const SELECT_FAMILY = `select ${FAMILY_COLUMNS} from families where id = $1 and deleted_at is null`;
const selectFamily = defineWideSelect<FamilyRow>('select_family', SELECT_FAMILY);
const selectFamilyForUpdate = defineWideSelect<FamilyRow>(
  'lock_family',
  `${SELECT_FAMILY} for no key update`,
);
const selectMembers = defineWideSelect<MemberRow>(
  'select_members',
  `select ${MEMBER_COLUMNS} from members where family_id = $1 order by sequence`,
);

async function queryFamilyState(
  context: BaseContext,
  familyStatement: Statement<FamilyRow>,
  familyId: string,
): Promise<FamilyState> {
  // Two statements: one joined statement would read balances from a snapshot that predates the lock.
  const [[family], allMembers] = await Promise.all([
    context.runStatement(familyStatement, [familyId]),
    context.runStatement(selectMembers, [familyId]),
  ]);
  if (!family) throw new RefusalError(refusals.notFound);
  return {
    family,
    allMembers,
    members: allMembers.filter((member) => member.removedAt === null),
    today: getLocalDate(context.now, family.timeZone),
  };
}

export function loadFamilyState(context: BaseContext, familyId: string): Promise<FamilyState> {
  return queryFamilyState(context, selectFamily, familyId);
}

/** Takes the row lock that serializes all writes of a family, then reads its state. */
export function lockFamilyState(context: TransactionContext, familyId: string): Promise<FamilyState> {
  context.changedFamilyIds.add(familyId);
  return queryFamilyState(context, selectFamilyForUpdate, familyId);
}
