import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useLocale } from '@/lib/i18n/useLocale';

interface DiscardGuardProps {
  isDirty: boolean;
  /** The form's save. While it runs and after it succeeds, leaving needs no confirmation. */
  mutation: { isPending: boolean; isSuccess: boolean };
}

/** Asks before the user leaves a screen with unsaved input. */
export function DiscardGuard({ isDirty, mutation }: DiscardGuardProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const needsConfirmation = isDirty && !mutation.isPending && !mutation.isSuccess;
  usePreventRemove(needsConfirmation, ({ data }) => setBlockedAction(data.action));

  // A save that is queued offline can navigate before its pending state has rendered.
  useEffect(() => {
    if (blockedAction && mutation.isSuccess) navigation.dispatch(blockedAction);
  }, [blockedAction, mutation.isSuccess, navigation]);

  if (!blockedAction || !needsConfirmation) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{
        label: t('common.discard.confirm'),
        variant: 'danger',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
