import {
  coinsSchema,
  createDecimalSchema,
  dateSchema,
  iconSchema,
  titleSchema,
} from '@kaurimi/core/api/fields';
import { createDecimalInputSchema } from '@kaurimi/core/api/typedFields';
import type { Language } from '@kaurimi/core/i18n/languages';
import { MAX_BALANCE } from '@kaurimi/core/rules/limits';
import { convertMoneyToCoins } from '@kaurimi/core/rules/money';
import { z } from 'zod';

import { coinsInputSchema } from '@/components/form/coinInputSchemas';

export type TargetUnit = 'coins' | 'money';

const priceSchema = createDecimalSchema(0.01, MAX_BALANCE, 2);

/** Parses a target typed in `unit` to coins. */
export function createTargetSchema(
  unit: TargetUnit,
  coinRateScaled: number,
  language: Language,
): z.ZodType<number, string> {
  if (unit === 'coins') return coinsInputSchema;
  return createDecimalInputSchema(priceSchema, language)
    .transform((price) => convertMoneyToCoins(price, coinRateScaled))
    .pipe(coinsSchema);
}

export function createGoalFormSchema(targetSchema: z.ZodType<number, string>) {
  return z.object({
    title: titleSchema,
    icon: iconSchema,
    target: targetSchema,
    targetDate: dateSchema.nullable(),
    memberId: z.string(),
    sharedWithIds: z.array(z.string()),
    /** null until the user chooses. */
    isStarred: z.boolean().nullable(),
  });
}

export type GoalFormValues = z.output<ReturnType<typeof createGoalFormSchema>>;
