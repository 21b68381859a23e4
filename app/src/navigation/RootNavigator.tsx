import { useEffect } from 'react';

import { PinPrompt } from '@/features/auth/components/PinPrompt';
import { signedOutScreens } from '@/features/auth/routes';
import { usePushRegistration } from '@/features/notifications/usePushRegistration';
import { AccountProvider } from '@/lib/session/AccountProvider';
import { HomeProvider } from '@/lib/session/HomeProvider';
import { useSession } from '@/lib/session/sessionStore';
import { useHome } from '@/lib/session/useOverview';

import { getSignedInScreens } from './screens';
import { StackNavigator } from './StackNavigator';

const SIGNED_IN_OVERLAY = <PinPrompt />;

function SignedInNavigator() {
  usePushRegistration();
  return <StackNavigator screens={getSignedInScreens(useHome())} overlay={SIGNED_IN_OVERLAY} />;
}

export function RootNavigator() {
  const { isRestored, session, restoreSession } = useSession();

  useEffect(() => {
    if (!isRestored) void restoreSession();
  }, [isRestored, restoreSession]);

  if (!isRestored) return null;
  if (!session) return <StackNavigator screens={signedOutScreens} />;
  return (
    <AccountProvider key={session.ownerId + session.token} session={session}>
      <HomeProvider>
        <SignedInNavigator />
      </HomeProvider>
    </AccountProvider>
  );
}
