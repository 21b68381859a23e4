import type { Earning } from '@kaurimi/core/api/leaderboard';

import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/design/palette';
import { useLocale } from '@/lib/i18n/useLocale';

interface EarningsCardProps {
  title: string;
  description?: string;
  tone?: Tone;
  /** The sum of `earnings`. Omitted when they do not count yet. */
  coins?: number;
  earnings: Earning[];
}

export function EarningsCard({ coins, earnings, ...cardProps }: EarningsCardProps) {
  const { t } = useLocale();
  return (
    <Card {...cardProps} trailing={coins !== undefined && <CoinAmount coins={coins} variant="heading" />}>
      {earnings.map((earning) => (
        <ListRow
          key={earning.id}
          leading={
            earning.icon ? (
              <EmojiTile icon={earning.icon} size={40} />
            ) : (
              <IconTile icon="rocket" tone="good" size={40} />
            )
          }
          title={earning.title}
          subtitle={earning.icon ? undefined : t('leaderboard.breakdown.challenge')}
          trailing={<CoinAmount coins={earning.coins} variant="captionStrong" color="secondary" isSigned />}
        />
      ))}
    </Card>
  );
}
