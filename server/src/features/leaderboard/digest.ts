import { getLatestDigestTime } from '@kaurimi/core/rules/digest';
import { getPeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';
import { sumCoins } from '@kaurimi/core/rules/leaderboardViews';
import { assignPlaces } from '@kaurimi/core/rules/places';
import {
  assignHighlights,
  hasActivity,
  type Highlight,
  selectPersonalHighlight,
} from '@kaurimi/core/rules/recap';

import type { BaseContext, FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import { type Job, runForFamilies } from '../../jobs/job';
import { notifyMembers } from '../notifications/notifyMembers';
import type { NotificationLine } from '../notifications/tables';
import { listWeekActivities, type MemberActivity } from './recap';

const LAST_LISTED_PLACE = 3;

// One index probe for each distinct time zone, instead of a scan of all families.
const selectTimeZones = defineStatement<{ timeZone: string }>(
  'select_family_time_zones',
  `with recursive zones (time_zone) as (
     select min(time_zone) from families where deleted_at is null
     union all
     select (select min(time_zone) from families where time_zone > zones.time_zone and deleted_at is null)
     from zones where time_zone is not null
   )
   select time_zone as "timeZone" from zones where time_zone is not null`,
);
const selectDueFamilies = defineStatement<{ id: string }>(
  'select_digest_families',
  `select unnest(array(
     select id from families
     where time_zone = zones.time_zone and coalesce(last_digest_at, created_at) < due_at and deleted_at is null
   )) as id
   from unnest($1::text[], $2::timestamptz[]) as zones (time_zone, due_at)`,
);
const claimDigest = defineStatement<{ id: string }>(
  'claim_digest',
  'update families set last_digest_at = $2 where id = $1 and coalesce(last_digest_at, created_at) < $2 returning id',
);

async function listDueFamilyIds(context: BaseContext): Promise<string[]> {
  const timeZones = (await context.runStatement(selectTimeZones, [])).map(({ timeZone }) => timeZone);
  const dueInstants = timeZones.map((timeZone) => getLatestDigestTime(context.now, timeZone).instant);
  return (await context.runStatement(selectDueFamilies, [timeZones, dueInstants])).map(({ id }) => id);
}

function buildHighlightLine({ name }: MemberRow, { type, count }: Highlight): NotificationLine {
  return { messageKey: `leaderboard.highlights.${type}.text`, messageParams: { name, count } };
}

function buildPremiumLines(activities: MemberActivity[]): NotificationLine[] {
  const placeLines = assignPlaces(activities, ({ coins }) => coins).flatMap<NotificationLine>(
    ({ member, coins, place }) =>
      place === null || place > LAST_LISTED_PLACE
        ? []
        : {
            messageKey: 'leaderboard.digest.place',
            messageParams: { place, name: member.name, count: coins },
          },
  );
  const highlightLines = assignHighlights(activities).map(({ member, highlight }) =>
    buildHighlightLine(member, highlight),
  );
  return [...placeLines, ...highlightLines];
}

/** Awards such as "most coins" are places too, so each member is compared only with themselves. */
function buildFreeLines(activities: MemberActivity[]): NotificationLine[] {
  return activities.map((activity) => buildHighlightLine(activity.member, selectPersonalHighlight(activity)));
}

function buildHeadline(activities: MemberActivity[]): NotificationLine {
  const count = sumCoins(activities);
  if (count > 0) return { messageKey: 'leaderboard.digest.earned', messageParams: { count } };
  return { messageKey: activities.length > 0 ? 'leaderboard.digest.waiting' : 'leaderboard.digest.quiet' };
}

/** After downtime, only the latest missed digest is sent. */
async function sendDigest(context: FamilyWriteContext): Promise<void> {
  const { family } = context;
  const { date, instant } = getLatestDigestTime(context.now, family.timeZone);
  const claimedRows = await context.runStatement(claimDigest, [family.id, instant]);
  if (claimedRows.length === 0) return;

  const week = { period: 'week', ...getPeriodRange('week', date), isTruncated: false } as const;
  const activities = (await listWeekActivities(context, week)).filter(hasActivity);
  notifyMembers(context, context.members, {
    topic: 'leaderboard',
    ...buildHeadline(activities),
    detailLines: family.plan === 'premium' ? buildPremiumLines(activities) : buildFreeLines(activities),
    // A family that changes its time zone can reach the same Sunday's 18:00 twice.
    deduplicationKey: `digest:${date}`,
    sendEmail: true,
  });
}

export const weeklyDigestJob: Job = {
  name: 'send-weekly-digests',
  async run(context, runtime) {
    await runForFamilies(runtime, await listDueFamilyIds(context), sendDigest);
  },
};
