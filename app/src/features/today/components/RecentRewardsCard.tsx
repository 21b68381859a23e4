import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const MAX_ROW_COUNT = 3;

export function RecentRewardsCard() {
  const { t, formatInstant } = useLocale();
  const navigation = useAppNavigation();
  const { recentRewards, family } = useOverview();
  if (recentRewards.length === 0) return null;
  return (
    <Card
      title={t('today.recentRewards.title')}
      trailing={
        <Button
          variant="plain"
          label={t('today.recentRewards.all')}
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      {recentRewards
        .slice(0, MAX_ROW_COUNT)
        .map(({ id, title, icon, coins, paidCoins, decidedAt, createdAt }) => (
          <ListRow
            key={id}
            leading={<EmojiTile icon={icon ?? 'star'} tone="good" />}
            title={title}
            subtitle={formatInstant(decidedAt ?? createdAt, family.timeZone)}
            trailing={<CoinAmount coins={paidCoins ?? coins} color="good" isSigned />}
            accessibilityLabel={t('today.recentRewards.rowLabel', { title, count: paidCoins ?? coins })}
            onPress={() => navigation.navigate('Receipt', { requestId: id })}
          />
        ))}
    </Card>
  );
}
