import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import { BIRTHDAY_REMINDER_OFFSETS, getDueBirthdayOffset } from '@kaurimi/core/rules/reminders';
import { getLocalDate, getLocalDateTime } from '@kaurimi/core/rules/timeZone';

import type { BaseContext, FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import { type Job, runForFamilies } from '../../jobs/job';
import { notifyMembers } from './notifyMembers';

const FEBRUARY_28 = 228;
const FEBRUARY_29 = 229;

interface Candidate {
  familyId: string;
  timeZone: string;
  birthday: CalendarDate;
  lastSentDate: CalendarDate | null;
}

const selectCandidates = defineStatement<Candidate>(
  'select_birthday_candidates',
  `select family_id as "familyId", time_zone as "timeZone", birthday, last_sent_date as "lastSentDate"
   from members
   join families on families.id = family_id
   left join birthday_reminders on member_id = members.id
   where birthday is not null and extract(month from birthday) * 100 + extract(day from birthday) = any($1)
     and removed_at is null and deleted_at is null`,
);
const upsertLastSentDate = defineStatement(
  'upsert_birthday_reminder',
  `insert into birthday_reminders (member_id, last_sent_date) values ($1, $2)
   on conflict (member_id) do update set last_sent_date = $2`,
);

/** Lists, as month × 100 + day, the birthdays whose reminder can be due at `now` in some time zone. */
function listCandidateMonthDays(now: Date): number[] {
  const localDates = [-1, 0, 1].map((dayCount) => addDays(getLocalDate(now, 'UTC'), dayCount));
  const monthDays = localDates
    .flatMap((date) => BIRTHDAY_REMINDER_OFFSETS.map((dayCount) => addDays(date, dayCount)))
    .map((date) => Number(date.slice(5).replace('-', '')));
  return monthDays.includes(FEBRUARY_28) ? [...monthDays, FEBRUARY_29] : monthDays;
}

async function listDueFamilyIds(context: BaseContext): Promise<string[]> {
  const candidates = await context.runStatement(selectCandidates, [listCandidateMonthDays(context.now)]);
  return candidates
    .filter(({ timeZone, birthday, lastSentDate }) => {
      const localNow = getLocalDateTime(context.now, timeZone);
      return lastSentDate !== localNow.date && getDueBirthdayOffset(birthday, localNow) !== null;
    })
    .map(({ familyId }) => familyId);
}

function notifyOfBirthday(context: FamilyWriteContext, member: MemberRow, dayCount: number): void {
  const timing = dayCount === 0 ? 'today' : 'upcoming';
  const otherMembers = context.members.filter(({ id }) => id !== member.id);
  const sharedFields = {
    topic: 'birthdays',
    messageParams: { name: member.name, count: dayCount },
    deduplicationKey: `birthday:${member.id}:${context.today}`,
    sendEmail: true,
  } as const;
  notifyMembers(context, otherMembers, { ...sharedFields, messageKey: `notifications.birthday.${timing}` });
  notifyMembers(context, [member], { ...sharedFields, messageKey: `notifications.ownBirthday.${timing}` });
  context.pipelineStatement(upsertLastSentDate, [member.id, context.today]);
}

async function sendFamilyReminders(context: FamilyWriteContext): Promise<void> {
  const localNow = getLocalDateTime(context.now, context.family.timeZone);
  for (const member of context.members) {
    const dayCount = member.birthday === null ? null : getDueBirthdayOffset(member.birthday, localNow);
    if (dayCount !== null) notifyOfBirthday(context, member, dayCount);
  }
}

export const birthdayRemindersJob: Job = {
  name: 'send-birthday-reminders',
  async run(context, runtime) {
    await runForFamilies(runtime, await listDueFamilyIds(context), sendFamilyReminders);
  },
};
