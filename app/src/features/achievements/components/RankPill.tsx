import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

import { getRankName } from '../ranks';

export function RankPill({ rank }: { rank: number }) {
  const { t } = useLocale();
  return <Pill icon="ribbon" tone="accent" label={getRankName(rank, t)} />;
}
