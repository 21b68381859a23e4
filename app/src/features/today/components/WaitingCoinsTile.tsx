import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Column } from '@/components/layout/Column';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { IconTile } from '@/components/ui/IconTile';
import { useTaskActions } from '@/features/tasks/useTaskActions';
import { useLocale } from '@/lib/i18n/useLocale';

import { useWaitingCompletions, type WaitingCompletion } from '../useWaitingCompletions';
import { ShortcutTile } from './ShortcutTile';
import { WaitingCompletionRow } from './WaitingCompletionRow';

/** Shown at 0 too, so that marking a task done does not move the cards below. */
export function WaitingCoinsTile() {
  const { t } = useLocale();
  const { cancelRequest } = useTaskActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const completions = useWaitingCompletions();
  const coins = completions.reduce((sum, completion) => sum + completion.coins, 0);

  function cancelCompletion({ id, title }: WaitingCompletion): void {
    cancelRequest(id, title);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ShortcutTile label={t('today.waiting.label', { count: coins })} onPress={() => setIsSheetOpen(true)}>
        <IconTile icon="hourglass" tone={coins > 0 ? 'warning' : 'neutral'} size={42} />
        <Column gap="xxs" grow>
          <AppText variant="captionStrong" color="secondary">
            {t('today.waiting.short')}
          </AppText>
          <PulseOnChange value={coins}>
            <CoinAmount coins={coins} variant="heading" />
          </PulseOnChange>
        </Column>
      </ShortcutTile>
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
