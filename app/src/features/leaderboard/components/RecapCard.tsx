import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import { type CalendarDate, getWeekStart } from '@kaurimi/core/rules/calendar';
import type { HighlightType } from '@kaurimi/core/rules/recap';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/design/palette';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import { usePeriodFormatter } from '../usePeriodFormatter';
import { ProvisionalPill } from './ProvisionalPill';

const HIGHLIGHT_ICONS: Record<HighlightType, { icon: IconName; tone: Tone }> = {
  mostCoins: { icon: 'trophy', tone: 'warning' },
  mostImproved: { icon: 'rocket', tone: 'good' },
  longestStreak: { icon: 'flame', tone: 'warning' },
  bestSaver: { icon: 'wallet', tone: 'accent' },
  improved: { icon: 'trending-up', tone: 'good' },
  streak: { icon: 'flame', tone: 'warning' },
  tasksDone: { icon: 'checkmark-done', tone: 'good' },
  coinsEarned: { icon: 'people', tone: 'accent' },
};

/** Renders nothing for a week in which nobody did anything. */
export function RecapCard({ date }: { date: CalendarDate }) {
  const { t } = useLocale();
  const profiles = useProfiles();
  const formatPeriod = usePeriodFormatter();
  const recap = useApiQuery(leaderboardEndpoints.getRecap, { query: { date: getWeekStart(date) } }).data;
  if (!recap || recap.highlights.length === 0) return null;

  return (
    <Card overline={formatPeriod({ period: 'week', date })} title={t('leaderboard.recapTitle')}>
      {recap.isProvisional && <ProvisionalPill />}
      {recap.highlights.map(({ memberId, type, count }) => {
        const member = profiles.find(({ id }) => id === memberId);
        return (
          member && (
            <ListRow
              key={memberId}
              leading={<Avatar member={member} size={40} />}
              title={t(`leaderboard.highlights.${type}.title`)}
              subtitle={t(`leaderboard.highlights.${type}.text`, { name: member.name, count })}
              trailing={<IconTile {...HIGHLIGHT_ICONS[type]} size={36} />}
            />
          )
        );
      })}
    </Card>
  );
}
