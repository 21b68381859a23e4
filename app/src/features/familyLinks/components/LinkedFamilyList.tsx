import type { LinkedMember, RelativeHome } from '@kaurimi/core/api/familyLinks';
import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';

import { AcceptLinkForm } from './AcceptLinkForm';
import { GiftForm } from './GiftForm';
import { LinkedFamilyCard } from './LinkedFamilyCard';
import { SentGiftsCard } from './SentGiftsCard';

export function LinkedFamilyList({ families, gifts }: RelativeHome) {
  const { t } = useLocale();
  const [recipient, setRecipient] = useState<LinkedMember | null>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const closeGiftSheet = () => setRecipient(null);
  const closeCodeSheet = () => setIsEnteringCode(false);
  return (
    <>
      {families.map((family) => (
        <LinkedFamilyCard key={family.linkId} family={family} onSelectRecipient={setRecipient} />
      ))}
      <SentGiftsCard families={families} gifts={gifts} />
      <Button
        variant="outline"
        icon="keypad"
        label={t('familyLinks.accept.another')}
        onPress={() => setIsEnteringCode(true)}
      />
      {recipient && (
        <Sheet
          title={t('familyLinks.gift.title', { name: recipient.name })}
          description={t('familyLinks.gift.explanation')}
          onClose={closeGiftSheet}
        >
          <GiftForm recipient={recipient} onSent={closeGiftSheet} />
        </Sheet>
      )}
      {isEnteringCode && (
        <Sheet
          title={t('familyLinks.accept.title')}
          description={t('familyLinks.accept.explanation')}
          onClose={closeCodeSheet}
        >
          <AcceptLinkForm onAccepted={closeCodeSheet} />
        </Sheet>
      )}
    </>
  );
}
