import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import type { RepeatingPeriod } from '@kaurimi/core/rules/leaderboardPeriod';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

/** Lists only members who have won, so that nobody is shown with a zero. */
export function WinsCard({ period }: { period: RepeatingPeriod }) {
  const { t } = useLocale();
  const profiles = useProfiles();
  const winCounts = useApiQuery(leaderboardEndpoints.listWins, { query: { period } }).data?.items ?? [];
  const winners = winCounts.flatMap(({ memberId, winCount }) => {
    const member = profiles.find(({ id }) => id === memberId);
    return member && winCount > 0 ? { member, winCount } : [];
  });
  if (winners.length === 0) return null;

  return (
    <Card overline={t('leaderboard.periods.all')} title={t(`leaderboard.history.winsTitle.${period}`)}>
      {winners.map(({ member, winCount }) => (
        <ListRow
          key={member.id}
          leading={<Avatar member={member} size={40} />}
          title={member.name}
          trailing={
            <Pill tone="warning" icon="trophy" label={t('leaderboard.history.wins', { count: winCount })} />
          }
        />
      ))}
    </Card>
  );
}
