import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile } from '@/lib/session/useOverview';

export function TaskOwner({ memberId }: { memberId: string | null }) {
  const { t } = useLocale();
  const owner = useProfile(memberId);
  return (
    <Row gap="xs">
      {owner && <Avatar member={owner} size={22} />}
      <AppText variant="captionStrong" color="secondary">
        {owner?.name ?? t('tasks.formerMember')}
      </AppText>
    </Row>
  );
}
