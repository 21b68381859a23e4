import type { Challenge } from '../api/challenges';
import type { Member } from '../api/members';
import type { CalendarDate } from './calendar';

/** `expired` is not final: a late approval of work done in the window can still win the challenge. */
export function getChallengeStatus(
  challenge: Pick<Challenge, 'wonAt' | 'endDate'>,
  today: CalendarDate,
): Challenge['status'] {
  if (challenge.wonAt !== null) return 'won';
  return today > challenge.endDate ? 'expired' : 'active';
}

/** Returns the children or, when there are none, the adult members and the parents who have earned coins. */
export function listChallengeWinners<Candidate extends Pick<Member, 'role' | 'lifetimeEarned'>>(
  members: Candidate[],
): Candidate[] {
  const children = members.filter((member) => member.role === 'child');
  if (children.length > 0) return children;
  return members.filter((member) => member.role === 'adult' || member.lifetimeEarned > 0);
}
