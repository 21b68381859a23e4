import { billKindSchema, createPayersSchema, payerWeightSchema } from '@kaurimi/core/api/bills';
import { idSchema, titleSchema } from '@kaurimi/core/api/fields';
import { recurrenceSchema } from '@kaurimi/core/api/tasks';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { coinsInputSchema } from '@/components/form/coinInputSchemas';

export const EQUAL_WEIGHT = '1';

export const billFormSchema = z.object({
  kind: billKindSchema,
  title: titleSchema,
  total: coinsInputSchema,
  recurrence: recurrenceSchema,
  payers: createPayersSchema(
    z.object({ memberId: idSchema, weight: createIntegerInputSchema(payerWeightSchema) }),
  ),
});

export type BillFormInput = z.input<typeof billFormSchema>;
export type BillFormOutput = z.output<typeof billFormSchema>;
export type BillFormMethods = UseFormReturn<BillFormInput, unknown, BillFormOutput>;
