import type { Member } from '@kaurimi/core/api/members';
import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

export type QueueItem =
  | { type: 'member'; key: string; member: Member }
  | { type: 'day'; key: string; date: CalendarDate }
  | { type: 'request'; key: string; member: Member; request: ApprovalRequest };

function compareByCreation(first: ApprovalRequest, second: ApprovalRequest): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

function buildMemberItems(member: Member, requests: ApprovalRequest[], timeZone: string): QueueItem[] {
  const requestsByDate = new Map<CalendarDate, ApprovalRequest[]>();
  for (const request of [...requests].sort(compareByCreation)) {
    const date = request.workDate ?? getLocalDate(request.createdAt, timeZone);
    requestsByDate.set(date, [...(requestsByDate.get(date) ?? []), request]);
  }

  const items: QueueItem[] = [{ type: 'member', key: member.id, member }];
  for (const date of [...requestsByDate.keys()].sort()) {
    items.push({ type: 'day', key: `${member.id}:${date}`, date });
    for (const request of requestsByDate.get(date) ?? []) {
      items.push({ type: 'request', key: request.id, member, request });
    }
  }
  return items;
}

/** Flattens `requests` into list items, grouped by member and then by day, oldest first. */
export function buildQueueItems(
  requests: ApprovalRequest[],
  members: Member[],
  timeZone: string,
): QueueItem[] {
  return members.flatMap((member) => {
    const memberRequests = requests.filter((request) => request.memberId === member.id);
    return memberRequests.length > 0 ? buildMemberItems(member, memberRequests, timeZone) : [];
  });
}
