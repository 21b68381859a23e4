import { PinPrompt } from '@/features/auth/components/PinPrompt';
import { usePushRegistration } from '@/features/notifications/usePushRegistration';
import { AccountProvider } from '@/lib/session/AccountProvider';
import { HomeProvider } from '@/lib/session/HomeProvider';
import type { StoredSession } from '@/lib/session/sessionStore';
import { useHome } from '@/lib/session/useOverview';

import { getSignedInScreens } from './screens';
import { StackNavigator } from './StackNavigator';

const SIGNED_IN_OVERLAY = <PinPrompt />;

function SignedInNavigator() {
  usePushRegistration();
  return <StackNavigator screens={getSignedInScreens(useHome())} overlay={SIGNED_IN_OVERLAY} />;
}

export default function AccountNavigator({ session }: { session: StoredSession }) {
  return (
    <AccountProvider key={session.ownerId + session.token} session={session}>
      <HomeProvider>
        <SignedInNavigator />
      </HomeProvider>
    </AccountProvider>
  );
}
