import { useEffect } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/lib/haptics';
import { useLocale } from '@/lib/i18n/useLocale';

import type { GoalSheetProps } from '../types';
import { ReachedSummary } from './ReachedSummary';
import { RedeemButton } from './RedeemButton';

export function CelebrationSheet({ goal, saver, onClose }: GoalSheetProps) {
  const { t } = useLocale();
  useEffect(() => {
    playSuccessHaptic();
  }, []);
  return (
    <Sheet title={t('goals.celebration.title')} onClose={onClose}>
      <ReachedSummary goal={goal} />
      {goal.redemptionRequestId === null ? (
        <>
          <RedeemButton goal={goal} saver={saver} onQueued={onClose} />
          <Button variant="plain" label={t('goals.celebration.later')} onPress={onClose} />
        </>
      ) : (
        <Button isLarge label={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
