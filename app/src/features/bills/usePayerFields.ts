import { splitBill } from '@kaurimi/core/rules/bills';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { type BillFormMethods, billFormSchema, EQUAL_WEIGHT } from './billFormSchema';

const splitSchema = billFormSchema.pick({ total: true, payers: true });

export function usePayerFields({ control }: BillFormMethods) {
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'payers' });
  const [isWeighted, setIsWeighted] = useState(() => fields.some(({ weight }) => weight !== EQUAL_WEIGHT));
  const { errors } = useFormState({ control, name: 'payers' });
  const [total, payers] = useWatch({ control, name: ['total', 'payers'] });
  const validSplit = splitSchema.safeParse({ total, payers }).data;

  function togglePayer(memberId: string): void {
    const index = fields.findIndex((field) => field.memberId === memberId);
    if (index === -1) append({ memberId, weight: EQUAL_WEIGHT }, { shouldFocus: false });
    else remove(index);
  }

  function changeSplitMode(usesWeights: boolean): void {
    setIsWeighted(usesWeights);
    if (!usesWeights) replace(fields.map(({ memberId }) => ({ memberId, weight: EQUAL_WEIGHT })));
  }

  return {
    fields,
    isWeighted,
    /** In the order of `fields`. Empty until the total and every weight are valid. */
    shares: validSplit ? splitBill(validSplit.total, validSplit.payers) : [],
    error: errors.payers?.root?.message ?? errors.payers?.message,
    togglePayer,
    changeSplitMode,
  };
}
