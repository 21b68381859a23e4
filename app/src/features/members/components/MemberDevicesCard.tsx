import { type Member, memberEndpoints } from '@kaurimi/core/api/members';

import { Sheet } from '@/components/layout/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { DeviceRow } from './DeviceRow';
import { InviteCodePanel } from './InviteCodePanel';

export function MemberDevicesCard({ member }: { member: Member }) {
  const { t } = useLocale();
  const callServer = useServerCall();
  const params = { id: member.id };
  const sessions = useApiQuery(memberEndpoints.listSessions, { params });
  const invite = useGuardedMutation({
    mutationFn: () => callServer(memberEndpoints.issueInvite, { params }),
    isRepeatable: true,
  });
  return (
    <Card overline={t('members.devices.overline')} title={t('members.devices.title')}>
      <QueryBoundary query={sessions}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText color="secondary">{t('members.devices.empty', { name: member.name })}</AppText>
          ) : (
            items.map((session) => <DeviceRow key={session.id} member={member} session={session} />)
          )
        }
      </QueryBoundary>
      <ErrorNotice error={invite.error} />
      <Button
        icon="keypad"
        label={t('members.invite.action')}
        onPress={invite.mutate}
        isLoading={invite.isPending}
      />
      {invite.data && (
        <Sheet title={t('members.invite.heading', { name: member.name })} onClose={invite.reset}>
          <InviteCodePanel member={member} inviteCode={invite.data.inviteCode} />
        </Sheet>
      )}
    </Card>
  );
}
