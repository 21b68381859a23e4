import type { ParsedInput } from '@kaurimi/core/api/endpoint';
import type { familyEndpoints } from '@kaurimi/core/api/family';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { scaleCoinRate } from '@kaurimi/core/rules/money';
import { v7 as createId } from 'uuid';

import { lockFamilyState } from '../../context/familyState';
import type { SessionWriteContext } from '../../context/types';
import type { FamilyRow } from '../../db/tables';
import { hashSecret } from '../../security/secrets';
import { attachUserToMember } from '../auth/users';
import { insertMember } from '../members/insertMember';

type NewFamily = ParsedInput<typeof familyEndpoints.create>['body'];

export async function createFamily(context: SessionWriteContext, input: NewFamily): Promise<FamilyRow> {
  const { userId, memberId } = context.session;
  if (userId === null || memberId !== null) throw new RefusalError(refusals.alreadyInFamily);

  const familyId = createId();
  await context.db
    .insertInto('families')
    .values({
      id: familyId,
      name: input.name,
      currencyCode: input.currencyCode,
      coinRateScaled: scaleCoinRate(input.coinRate),
      timeZone: input.timeZone,
      language: input.language,
      plan: context.settings.NEW_FAMILY_PLAN,
      ownerId: userId,
      pinHash: await hashSecret(input.pin),
      createdAt: context.nowIso,
    })
    .execute();

  const familyContext = { ...context, ...(await lockFamilyState(context, familyId)) };
  const parent = await insertMember(familyContext, { name: input.parentName, role: 'parent' });
  await attachUserToMember(context, userId, parent.id);
  return familyContext.family;
}
