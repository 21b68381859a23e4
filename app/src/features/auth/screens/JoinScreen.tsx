import { authEndpoints } from '@kaurimi/core/api/auth';

import { useSession } from '@/lib/session/sessionStore';

import { InviteCodeForm } from '../components/InviteCodeForm';
import { DEVICE_PLATFORM } from '../devicePlatform';
import { useServerCall } from '../useServerCall';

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
