import type { MemberProfile } from '@kaurimi/core/api/members';

export interface TestLoginGroup {
  title: string;
  logins: TestLogin[];
}

export interface TestLogin extends Pick<MemberProfile, 'name' | 'colorIndex'> {
  /** A member id, or the user id of someone who has no family. */
  ownerId: string;
  description: string;
}
