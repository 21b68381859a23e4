import type { familyLinkEndpoints, relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

interface EndLinkButtonProps {
  endpoint: typeof familyLinkEndpoints.end | typeof relativeEndpoints.leaveLink;
  linkId: string;
  counterpartyName: string;
  message: string;
}

/** Never queued: the user must know whether access has really ended. */
export function EndLinkButton({ endpoint, linkId, counterpartyName, message }: EndLinkButtonProps) {
  const { t } = useLocale();
  const callServer = useServerCall();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useGuardedMutation({
    mutationFn: () => callServer(endpoint, { params: { id: linkId } }),
    onSuccess: () => setIsConfirming(false),
  });
  const label = t('familyLinks.end.label', { name: counterpartyName });

  function openConfirmation(): void {
    removal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton icon="trash-outline" color="muted" label={label} onPress={openConfirmation} />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={message}
          confirm={{ label: t('familyLinks.end.confirm'), variant: 'danger', onPress: removal.mutate }}
          mutation={removal}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
