import { useCallback, useDeferredValue, useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { useTaskActions } from '@/features/tasks/useTaskActions';
import { useLocale } from '@/lib/i18n/useLocale';

import { useWaitingCompletions, type WaitingCompletion } from '../useWaitingCompletions';
import { WaitingCoinsButton } from './WaitingCoinsButton';
import { WaitingCompletionRow } from './WaitingCompletionRow';

/** Shown at 0 too, so that marking a task done does not move the cards below. */
export function WaitingCoinsTile() {
  const { t } = useLocale();
  const { cancelRequest } = useTaskActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const completions = useWaitingCompletions();
  const coins = completions.reduce((sum, completion) => sum + completion.coins, 0);
  // Deferred, so that the tapped task's card renders first.
  const deferredCoins = useDeferredValue(coins);
  const openSheet = useCallback(() => setIsSheetOpen(true), []);

  function cancelCompletion({ id, title }: WaitingCompletion): void {
    cancelRequest(id, title);
    setIsSheetOpen(false);
  }

  return (
    <>
      <WaitingCoinsButton coins={deferredCoins} onPress={openSheet} />
      {isSheetOpen && (
        <Sheet
          title={t('today.waiting.title')}
          description={t(coins > 0 ? 'today.waiting.description' : 'today.waiting.empty')}
          onClose={() => setIsSheetOpen(false)}
        >
          {completions.map((completion) => (
            <WaitingCompletionRow
              key={completion.id}
              completion={completion}
              onCancel={() => cancelCompletion(completion)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
