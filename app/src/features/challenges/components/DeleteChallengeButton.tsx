import { type Challenge, challengeEndpoints } from '@kaurimi/core/api/challenges';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';

export function DeleteChallengeButton({ challenge: { id, title } }: { challenge: Challenge }) {
  const { t } = useLocale();
  const queue = useActionQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('challenges.delete.label', { title });

  function deleteChallenge(): void {
    setIsConfirming(false);
    queue.enqueue(challengeEndpoints.delete, { params: { id } }, { label });
  }

  return (
    <>
      <IconButton icon="trash-outline" color="muted" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={t('challenges.delete.message')}
          confirm={{ label: t('common.delete'), variant: 'danger', onPress: deleteChallenge }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
