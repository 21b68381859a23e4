import type { DevicePlatform } from '@kaurimi/core/api/auth';
import { type Member, memberEndpoints, type MemberSession } from '@kaurimi/core/api/members';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const PLATFORM_ICONS: Record<DevicePlatform, IconName> = {
  ios: 'phone-portrait',
  android: 'phone-portrait',
  web: 'globe',
  other: 'hardware-chip',
};

export function DeviceRow({ member, session }: { member: Member; session: MemberSession }) {
  const { t, formatInstant } = useLocale();
  const { timeZone } = useFamily();
  const callServer = useServerCall();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useGuardedMutation({
    mutationFn: () =>
      callServer(memberEndpoints.revokeSession, { params: { id: member.id, sessionId: session.id } }),
    onSuccess: () => setIsConfirming(false),
  });
  const device = t(`members.devices.platform.${session.platform}`);
  const lastUsedText = t('members.devices.lastUsed', {
    date: formatInstant(session.lastUsedAt, timeZone, 'dayMonth'),
  });
  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      color="danger"
      label={t('members.devices.signOutLabel', { device })}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <>
      <ListRow
        leading={<IconTile icon={PLATFORM_ICONS[session.platform]} tone="neutral" size={40} />}
        title={device}
        subtitle={session.isCurrent ? t('members.devices.current') : lastUsedText}
        trailing={!session.isCurrent && signOutButton}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('members.devices.signOutTitle')}
          message={t('members.devices.signOutMessage', {
            name: member.name,
            date: formatInstant(session.createdAt, timeZone, 'fullDate'),
          })}
          confirm={{ label: t('members.devices.signOut'), variant: 'danger', onPress: signOut.mutate }}
          mutation={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
