import { rewardEndpoints } from '@kaurimi/core/api/rewards';

import { Card } from '@/components/ui/Card';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import { listRankBadges, listStreakBadges } from '../badges';
import { BadgeGrid } from './BadgeGrid';

export function BadgeCards({ memberId }: { memberId: string }) {
  const { t } = useLocale();
  const badgesQuery = useApiQuery(rewardEndpoints.listBadges, { params: { id: memberId } });
  const overline = t('achievements.badges.overline');
  return (
    <QueryBoundary query={badgesQuery}>
      {({ items }) => (
        <>
          <Card
            overline={overline}
            title={t('achievements.badges.streakTitle')}
            description={t('achievements.badges.streakDescription')}
          >
            <BadgeGrid definitions={listStreakBadges(t)} earnedBadges={items} />
          </Card>
          <Card
            overline={overline}
            title={t('achievements.badges.rankTitle')}
            description={t('achievements.badges.rankDescription')}
          >
            <BadgeGrid definitions={listRankBadges(t)} earnedBadges={items} />
          </Card>
        </>
      )}
    </QueryBoundary>
  );
}
