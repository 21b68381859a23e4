import { coinsSchema } from '@kaurimi/core/api/fields';
import type { Member } from '@kaurimi/core/api/members';
import { savingsEndpoints } from '@kaurimi/core/api/savings';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useViewer } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { type MoveDirection, useUnsyncedMoveTotals } from './useUnsyncedMoveTotals';

type Balances = Pick<Member, 'spendable' | 'savings'>;

function applyMove({ spendable, savings }: Balances, savingsChange: number): Balances {
  return { spendable: Math.max(0, spendable - savingsChange), savings: Math.max(0, savings + savingsChange) };
}

function createFormSchema(availableCoins: number) {
  const affordableCoinsSchema = coinsSchema.refine(
    (coins) => coins <= availableCoins,
    createIssueMessage('savings.move.tooMany', { count: availableCoins }),
  );
  return z.object({ coins: createIntegerInputSchema(affordableCoinsSchema) });
}

export function useSavingsMoveForm(direction: MoveDirection, onSuccess: () => void) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const viewer = useViewer();
  const unsyncedTotals = useUnsyncedMoveTotals();

  const move = useGuardedMutation({
    mutationFn: ({ coins }: { coins: number; balances: Balances }) =>
      submitAction(
        savingsEndpoints[direction],
        { body: { coins } },
        { label: t(`savings.${direction}.summary`, { count: coins }) },
      ),
    onSuccess,
  });
  // A submitted move is itself queued. Keeping its starting balances stops the preview from counting it twice.
  const balances = move.isPending
    ? move.variables.balances
    : applyMove(viewer, unsyncedTotals.deposit - unsyncedTotals.withdraw);
  const availableCoins = direction === 'deposit' ? balances.spendable : balances.savings;

  const schema = createFormSchema(availableCoins);
  const form = useSchemaForm(schema, { coins: '' });
  const typedCoins = schema.safeParse(useWatch({ control: form.control })).data?.coins ?? 0;

  const submitForm = form.handleSubmit(({ coins }) => move.mutate({ coins, balances }));

  return {
    form,
    move,
    submitForm,
    availableCoins,
    typedCoins,
    preview: applyMove(balances, direction === 'deposit' ? typedCoins : -typedCoins),
  };
}
