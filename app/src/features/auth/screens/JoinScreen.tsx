import { authEndpoints } from '@kaurimi/core/api/auth';

import { useServerCall } from '@/lib/api/useServerCall';
import { DEVICE_PLATFORM } from '@/lib/devicePlatform';
import { useSession } from '@/lib/session/sessionStore';

import { InviteCodeForm } from '../components/InviteCodeForm';

/** For a device that is signed out. */
export function JoinScreen() {
  const { publicApi, startSession } = useSession();
  return (
    <InviteCodeForm
      joinFamily={(inviteCode) =>
        publicApi
          .call(authEndpoints.join, { body: { inviteCode, platform: DEVICE_PLATFORM } })
          .then(startSession)
      }
    />
  );
}

/** For a user who has signed in by e-mail and has no family. */
export function AcceptInviteScreen() {
  const callServer = useServerCall();
  return (
    <InviteCodeForm
      joinFamily={(inviteCode) => callServer(authEndpoints.acceptInvite, { body: { inviteCode } })}
    />
  );
}
