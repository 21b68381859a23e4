import { goalEndpoints } from '@kaurimi/core/api/goals';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { usePagedApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import { TrophyTile } from './TrophyTile';

/** The redeemed goals of one member, or of the whole family when `memberId` is undefined. */
export function TrophyShelf({ memberId }: { memberId: string | undefined }) {
  const { t } = useLocale();
  const query = usePagedApiQuery(goalEndpoints.list, { query: { status: 'redeemed', memberId } });
  return (
    <Card
      overline={t('goals.trophies.overline')}
      title={t('goals.trophies.title')}
      trailing={<IconTile icon="trophy" tone="warning" />}
    >
      <QueryBoundary query={query}>
        {(goals) =>
          goals.length === 0 ? (
            <AppText variant="caption" color="secondary">
              {t('goals.trophies.empty')}
            </AppText>
          ) : (
            <Row gap="sm" align="stretch" wrap>
              {goals.map((goal) => (
                <TrophyTile key={goal.id} goal={goal} showsNames={memberId === undefined} />
              ))}
            </Row>
          )
        }
      </QueryBoundary>
      <NextPageButton label={t('goals.trophies.more')} query={query} />
    </Card>
  );
}
