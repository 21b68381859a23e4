import type { LinkedMember } from '@kaurimi/core/api/familyLinks';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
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
  return (
    <Row gap="sm" justify="flex-end" wrap>
      <View style={styles.profile}>
        <ListRow
          leading={<Avatar member={member} />}
          title={name}
          subtitle={
            birthday
              ? t('familyLinks.home.birthday', { date: formatDate(birthday, 'dayMonthShort') })
              : undefined
          }
        />
      </View>
      {acceptsGifts && (
        <Button
          label={t('familyLinks.gift.send')}
          accessibilityLabel={t('familyLinks.gift.sendTo', { name })}
          onPress={onSendGift}
        />
      )}
    </Row>
  );
}

// The button wraps to its own line instead of narrowing the profile below its basis.
const styles = StyleSheet.create({ profile: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });
