import { type LinkedFamily, type LinkedMember, relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { Fragment } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Separator } from '@/components/ui/Separator';
import { useLocale } from '@/lib/i18n/useLocale';

import { EndLinkButton } from './EndLinkButton';
import { LinkedMemberRow } from './LinkedMemberRow';

interface LinkedFamilyCardProps {
  family: LinkedFamily;
  onSelectRecipient(member: LinkedMember): void;
}

export function LinkedFamilyCard({ family, onSelectRecipient }: LinkedFamilyCardProps) {
  const { t } = useLocale();
  return (
    <Card
      overline={t('familyLinks.home.familyOverline')}
      title={family.name}
      trailing={
        <EndLinkButton
          endpoint={relativeEndpoints.leaveLink}
          linkId={family.linkId}
          counterpartyName={family.name}
          message={t('familyLinks.end.relativeMessage')}
        />
      }
    >
      {!family.acceptsGifts && (
        <Notice tone="warning" message={t('familyLinks.refusals.receiverNotPremium')} />
      )}
      {family.members.length === 0 && <Notice message={t('familyLinks.home.noMembers')} />}
      {family.members.map((member) => (
        <Fragment key={member.id}>
          <Separator />
          <LinkedMemberRow
            member={member}
            acceptsGifts={family.acceptsGifts}
            onSendGift={() => onSelectRecipient(member)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
