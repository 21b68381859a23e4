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

  /** `memberIds` differs from the current payers by one member. */
  function selectPayers(memberIds: string[]): void {
    const addedId = memberIds.find((memberId) => !fields.some((field) => field.memberId === memberId));
    if (addedId) append({ memberId: addedId, weight: EQUAL_WEIGHT }, { shouldFocus: false });
    else remove(fields.findIndex((field) => !memberIds.includes(field.memberId)));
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
    selectPayers,
    changeSplitMode,
  };
}
