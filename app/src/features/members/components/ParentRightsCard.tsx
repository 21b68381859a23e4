import { type Member, memberEndpoints } from '@kaurimi/core/api/members';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export function ParentRightsCard({ member }: { member: Member }) {
  const { t } = useLocale();
  const callServer = useServerCall();
  const update = useGuardedMutation({
    mutationFn: (hasParentRights: boolean) =>
      callServer(memberEndpoints.setParentRights, { params: { id: member.id }, body: { hasParentRights } }),
    isRepeatable: true,
  });
  const needsNewInvite = update.isSuccess && member.hasParentRights && member.userId === null;
  return (
    <Card>
      <SwitchRow
        label={t('members.rights.label')}
        hint={t('members.rights.hint')}
        value={member.hasParentRights}
        onChange={update.mutate}
        isDisabled={update.isPending}
      />
      <ErrorNotice error={update.error} />
      {needsNewInvite && <Notice message={t('members.rights.inviteVoided', { name: member.name })} />}
    </Card>
  );
}
