import { authEndpoints } from '@kaurimi/core/api/auth';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useQueuedActions } from '@/lib/queue/useActionQueue';
import { useAccountScope } from '@/lib/session/accountScope';
import { useHome } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const { api, queue, closeSession } = useAccountScope();
  const { user, overview } = useHome();
  const unsyncedActions = useQueuedActions((actions) =>
    actions.filter(({ status }) => status !== 'confirmed'),
  );
  const signOut = useGuardedMutation({
    async mutationFn() {
      await Promise.all(unsyncedActions.map((action) => queue.discard(action)));
      // Signing out also works offline: the token is then deleted here and expires on the server.
      api.call(authEndpoints.signOut, {}).catch(() => {});
      await closeSession();
    },
  });
  return (
    <ConfirmSheet
      title={t('auth.signOut.title')}
      message={t(user || overview?.viewer.userId ? 'auth.signOut.withEmail' : 'auth.signOut.withoutEmail')}
      confirm={{ label: t('auth.signOut.action'), variant: 'danger', onPress: signOut.mutate }}
      mutation={signOut}
      onClose={onClose}
    >
      {unsyncedActions.length > 0 && (
        <Notice tone="warning" message={t('auth.signOut.unsynced', { count: unsyncedActions.length })} />
      )}
    </ConfirmSheet>
  );
}
