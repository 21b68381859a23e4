import { memberRefusals } from '@kaurimi/core/api/members';
import { RefusalError } from '@kaurimi/core/api/refusals';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';

import type { FamilyState, MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { attachPhoto, expirePhoto } from '../photos/photoRetention';
import { updateMember } from './updateMember';

export function assertBirthdayNotInFuture(
  state: FamilyState,
  birthday: CalendarDate | null | undefined,
): void {
  if (birthday && birthday > state.today) throw new RefusalError(memberRefusals.birthdayInFuture);
}

/** `photoId` is a photo that the viewer uploaded, or null for no avatar. The previous photo expires at once. */
export async function replaceAvatar(
  context: MemberWriteContext,
  member: MemberRow,
  photoId: string | null,
): Promise<void> {
  if (photoId === member.avatarPhotoId) return;
  if (photoId !== null) await attachPhoto(context, photoId);
  if (member.avatarPhotoId !== null) expirePhoto(context, member.avatarPhotoId);
  await updateMember(context, member, { avatarPhotoId: photoId });
}
