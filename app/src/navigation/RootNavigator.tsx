import { lazy, Suspense, useEffect } from 'react';

import { CenteredPage } from '@/components/layout/CenteredPage';
import { Spinner } from '@/components/ui/Spinner';
import { signedOutScreens } from '@/features/auth/routes';
import { useSession } from '@/lib/session/sessionStore';

import { StackNavigator } from './StackNavigator';

// A separate chunk on the web, which a first visit does not need. On iOS and Android it is part of the bundle.
const AccountNavigator = lazy(() => import('./AccountNavigator'));

export function RootNavigator() {
  const { isRestored, session, restoreSession } = useSession();

  useEffect(() => {
    if (!isRestored) void restoreSession();
  }, [isRestored, restoreSession]);

  if (!isRestored) return null;
  if (!session) return <StackNavigator screens={signedOutScreens} />;
  return (
    <Suspense
      fallback={
        <CenteredPage>
          <Spinner />
        </CenteredPage>
      }
    >
      <AccountNavigator session={session} />
    </Suspense>
  );
}
