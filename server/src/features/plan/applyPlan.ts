import type { Plan } from '@kaurimi/core/api/family';

import { listParents } from '../../context/guards';
import type { FamilyWriteContext } from '../../context/types';
import { updateFamily } from '../family/updateFamily';
import { notifyMembers } from '../notifications/notifyMembers';

/** Does nothing when the family already has `plan`, so a repeated call keeps the lapse date. */
export async function applyPlan(context: FamilyWriteContext, plan: Plan): Promise<void> {
  if (context.family.plan === plan) return;
  await updateFamily(context, { plan, premiumLapsedAt: plan === 'free' ? context.nowIso : null });
  notifyMembers(context, listParents(context), { topic: 'family', messageKey: `plan.notifications.${plan}` });
}
