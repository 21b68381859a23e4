import type { MemberProfile } from '@kaurimi/core/api/members';
import type { Translate } from '@kaurimi/core/i18n/options';

export function describeRole({ role, hasParentRights }: MemberProfile, t: Translate): string {
  return t(role === 'adult' && hasParentRights ? 'members.adultWithRights' : `common.role.${role}`);
}
