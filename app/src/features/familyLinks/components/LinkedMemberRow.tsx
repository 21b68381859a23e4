import type { LinkedMember } from '@kaurimi/core/api/familyLinks';

import { WrappingRow } from '@/components/layout/WrappingRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';

interface LinkedMemberRowProps {
  member: LinkedMember;
  acceptsGifts: boolean;
  onSendGift(): void;
}

export function LinkedMemberRow({ member, acceptsGifts, onSendGift }: LinkedMemberRowProps) {
  const { t, formatDate } = useLocale();
  const { name, birthday } = member;
  const giftButton = acceptsGifts && (
    <Button
      label={t('familyLinks.gift.send')}
      accessibilityLabel={t('familyLinks.gift.sendTo', { name })}
      onPress={onSendGift}
    />
  );
  return (
    <WrappingRow trailing={giftButton}>
      <ListRow
        leading={<Avatar member={member} />}
        title={name}
        subtitle={
          birthday
            ? t('familyLinks.home.birthday', { date: formatDate(birthday, 'dayMonthShort') })
            : undefined
        }
      />
    </WrappingRow>
  );
}
