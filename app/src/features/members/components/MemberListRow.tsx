import type { MemberProfile } from '@kaurimi/core/api/members';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { describeRole } from '../describeRole';

interface MemberListRowProps {
  profile: MemberProfile;
  avatarSize?: number;
  onPress?(): void;
}

export function MemberListRow({ profile, avatarSize = 48, onPress }: MemberListRowProps) {
  const { t, formatDate } = useLocale();
  const isViewer = useViewer().id === profile.id;
  const roleText = describeRole(profile, t);
  const birthdayText = profile.birthday && t('members.list.birthday', { date: formatDate(profile.birthday) });
  return (
    <ListRow
      leading={<Avatar member={profile} size={avatarSize} />}
      title={profile.name}
      subtitle={roleText}
      trailing={isViewer && <Pill tone="accent" label={t('members.list.viewer')} />}
      accessibilityLabel={[profile.name, roleText, birthdayText].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {birthdayText ? (
        <AppText variant="caption" color="secondary">
          {birthdayText}
        </AppText>
      ) : null}
    </ListRow>
  );
}
