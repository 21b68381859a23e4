import type { IconKey } from '@kaurimi/core/rules/icons';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

interface TaskHeadingProps {
  title: string;
  icon: IconKey;
  coins: number;
}

export function TaskHeading({ title, icon, coins }: TaskHeadingProps) {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  return (
    <Row>
      <EmojiTile icon={icon} size={84} />
      <Column gap="xxs" grow>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <CoinAmount coins={coins} variant="display" />
        <AppText variant="caption" color="secondary">
          {t('tasks.moneyValue', { money: formatCoinValue(coins, family) })}
        </AppText>
      </Column>
    </Row>
  );
}
