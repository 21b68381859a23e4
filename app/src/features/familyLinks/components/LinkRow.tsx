import { type FamilyLink, familyLinkEndpoints } from '@kaurimi/core/api/familyLinks';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useProfiles } from '@/lib/session/useOverview';

import { EndLinkButton } from './EndLinkButton';

const STATUS_PILLS = {
  active: { tone: 'good', icon: 'link' },
  pending: { tone: 'warning', icon: 'hourglass' },
  expired: { tone: 'neutral', icon: 'close-circle' },
} as const;

export function LinkRow({ link }: { link: FamilyLink }) {
  const { t, formatInstant } = useLocale();
  const { timeZone } = useFamily();
  const memberNames = useProfiles()
    .filter(({ id }) => link.memberIds.includes(id))
    .map(({ name }) => name);
  const expiryDate = formatInstant(link.codeExpiresAt, timeZone, 'dayMonthShort');
  return (
    <ListRow
      title={link.relativeName}
      subtitle={link.relativeEmail ?? undefined}
      trailing={
        <EndLinkButton
          endpoint={familyLinkEndpoints.end}
          linkId={link.id}
          counterpartyName={link.relativeName}
          message={t(
            link.status === 'active' ? 'familyLinks.end.activeMessage' : 'familyLinks.end.unusedMessage',
          )}
        />
      }
    >
      {memberNames.length > 0 && (
        <AppText variant="caption" color="secondary">
          {t('familyLinks.list.linkedMembers', { names: memberNames.join(', ') })}
        </AppText>
      )}
      <Row>
        <Pill
          {...STATUS_PILLS[link.status]}
          label={t(`familyLinks.status.${link.status}`, { date: expiryDate })}
        />
      </Row>
    </ListRow>
  );
}
