import type { BillKind } from '@kaurimi/core/api/bills';

import { IconTile } from '@/components/ui/IconTile';

const KIND_TILES = {
  rent: { icon: 'home', tone: 'accent' },
  meal_split: { icon: 'restaurant', tone: 'warning' },
  holiday_fund: { icon: 'airplane', tone: 'good' },
  phone: { icon: 'phone-portrait', tone: 'accent' },
  other: { icon: 'receipt', tone: 'neutral' },
} as const;

export function BillKindTile({ kind, size = 48 }: { kind: BillKind; size?: number }) {
  return <IconTile {...KIND_TILES[kind]} size={size} />;
}
