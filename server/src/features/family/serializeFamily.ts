import type { Family } from '@kaurimi/core/api/family';
import { unscaleCoinRate } from '@kaurimi/core/rules/money';

import type { FamilyRow } from '../../db/tables';

export function serializeFamily(family: FamilyRow): Family {
  return { ...family, coinRate: unscaleCoinRate(family.coinRateScaled) };
}
