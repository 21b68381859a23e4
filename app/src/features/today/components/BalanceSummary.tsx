import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { RankPill } from '@/features/achievements/components/RankPill';
import { StreakPill } from '@/features/achievements/components/StreakPill';
import { getRankName } from '@/features/achievements/ranks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BalanceTile } from './BalanceTile';
import { ShortcutTile } from './ShortcutTile';
import { WaitingCoinsTile } from './WaitingCoinsTile';

export function BalanceSummary() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { spendable, held, savings, goalBalance, streakDays, rank } = useViewer();
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" wrap>
        <BalanceTile
          bucket="spendable"
          coins={spendable}
          note={held > 0 ? t('today.heldCoins', { coins: held }) : undefined}
        />
        <BalanceTile
          bucket="savings"
          coins={savings}
          note={goalBalance > 0 ? t('today.goalCoins', { coins: goalBalance }) : undefined}
        />
      </Row>
      <Row gap="sm" align="stretch" wrap>
        <WaitingCoinsTile />
        <ShortcutTile
          label={t('today.achievementsLabel', { streakDays, rank: getRankName(rank, t) })}
          onPress={() => navigation.navigate('Achievements')}
        >
          <Column gap="xs" align="flex-start" grow>
            <StreakPill streakDays={streakDays} />
            <RankPill rank={rank} />
          </Column>
        </ShortcutTile>
      </Row>
    </Column>
  );
}
