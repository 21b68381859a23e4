import { FREE_PLAN_MEMBER_LIMIT } from '@kaurimi/core/rules/limits';
import { isMemberLimitReached } from '@kaurimi/core/rules/members';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MemberListRow } from '../components/MemberListRow';

export function MembersScreen() {
  const { t } = useLocale();
  const { family, profiles, viewer } = useOverview();
  const navigation = useAppNavigation();
  const canManage = viewer.hasParentRights;
  const isLimitReached = isMemberLimitReached(family.plan, profiles.length);

  function startAddingMember(): void {
    if (isLimitReached) navigation.navigate('Upgrade', { reason: 'memberLimit' });
    else navigation.navigate('AddMember');
  }

  const footer = canManage && (
    <ActionButtons
      primary={{ label: t('members.add.action'), icon: 'person-add', onPress: startAddingMember }}
    />
  );
  return (
    <ScreenFrame title={t('navigation.links.Members')} subtitle={family.name} footer={footer}>
      <Card
        overline={t('navigation.sections.family')}
        title={t('members.list.count', { count: profiles.length })}
      >
        {profiles.map((profile) => (
          <MemberListRow
            key={profile.id}
            profile={profile}
            onPress={canManage ? () => navigation.navigate('Member', { memberId: profile.id }) : undefined}
          />
        ))}
      </Card>
      {profiles.length === 1 && (
        <EmptyState
          icon="people"
          title={t('members.list.emptyTitle')}
          message={t('members.list.emptyMessage')}
        />
      )}
      {canManage && isLimitReached && (
        <Notice message={t('refusals.memberLimit', { limit: FREE_PLAN_MEMBER_LIMIT })} />
      )}
    </ScreenFrame>
  );
}
