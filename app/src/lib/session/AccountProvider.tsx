import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { logError } from '@/lib/log';
import { useServices } from '@/services/context';

import { AccountScopeContext, createAccountScope } from './accountScope';
import { HOME_QUERY_KEY } from './queryCache';
import { type StoredSession, useSession } from './sessionStore';
import { useConnectionRecovery } from './useConnectionRecovery';

/** Renders its children once the stored cache and queue are loaded. Must be keyed by the session. */
export function AccountProvider({ session, children }: PropsWithChildren<{ session: StoredSession }>) {
  const services = useServices();
  const { endSession, initialHome } = useSession();
  const [scope] = useState(() => createAccountScope(services, session, endSession));
  const [isRestored, setIsRestored] = useState(false);
  const { cache, queue } = scope;
  useConnectionRecovery(scope);

  useEffect(() => {
    if (initialHome) cache.queryClient.setQueryData(HOME_QUERY_KEY, initialHome);
    void Promise.all([
      cache.restore().catch((error) => logError('Restoring the query cache', error)),
      queue.restore().catch((error) => logError('Restoring the action queue', error)),
    ]).then(() => {
      setIsRestored(true);
      return queue.flush();
    });
  }, [cache, initialHome, queue]);

  useEffect(() => (isRestored ? cache.startPersisting() : undefined), [cache, isRestored]);

  if (!isRestored) return null;
  return (
    <AccountScopeContext value={scope}>
      <QueryClientProvider client={cache.queryClient}>{children}</QueryClientProvider>
    </AccountScopeContext>
  );
}
