import { coinsSchema } from '@kaurimi/core/api/fields';
import type { Member } from '@kaurimi/core/api/members';
import { savingsEndpoints } from '@kaurimi/core/api/savings';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';
import { useViewer } from '@/lib/session/useOverview';

import { type MoveDirection, useUnsyncedMoveTotals } from './useUnsyncedMoveTotals';

const MUTATION_KEY = ['savingsMove'];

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
  const queue = useActionQueue();
  const queryClient = useQueryClient();
  const viewer = useViewer();
  const unsyncedTotals = useUnsyncedMoveTotals();

  const move = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ coins }: { coins: number; balances: Balances }) =>
      queue.submit(
        savingsEndpoints[direction],
        { body: { coins } },
        { label: t(`savings.${direction}.summary`, { count: coins }) },
      ),
  });
  // A submitted move is itself queued. Keeping its starting balances stops the preview from counting it twice.
  const balances = move.isPending
    ? move.variables.balances
    : applyMove(viewer, unsyncedTotals.deposit - unsyncedTotals.withdraw);
  const availableCoins = direction === 'deposit' ? balances.spendable : balances.savings;

  const schema = createFormSchema(availableCoins);
  const form = useSchemaForm(schema, { coins: '' });
  const typedCoins = schema.safeParse(useWatch({ control: form.control })).data?.coins ?? 0;

  const submitForm = form.handleSubmit(({ coins }) => {
    // The second press of a double tap can arrive before the button renders as disabled.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
    move.mutate({ coins, balances }, { onSuccess });
  });

  return {
    form,
    move,
    submitForm,
    availableCoins,
    typedCoins,
    preview: applyMove(balances, direction === 'deposit' ? typedCoins : -typedCoins),
  };
}
