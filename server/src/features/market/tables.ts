import type { IconKey } from '@kaurimi/core/rules/icons';
import type { GeneratedAlways, Selectable } from 'kysely';

interface MarketItemTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  name: string;
  icon: IconKey;
  price: number;
  /** null means unlimited. */
  stock: number | null;
}

declare module '../../db/tables' {
  interface Tables {
    marketItems: MarketItemTable;
    /** One row for each pending purchase that decremented its item's stock. */
    stockReservations: { requestId: string; itemId: string };
  }
}

export type MarketItemRow = Selectable<MarketItemTable>;
