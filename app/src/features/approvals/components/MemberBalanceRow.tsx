import type { Member } from '@kaurimi/core/api/members';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MemberBalanceRow({ member }: { member: Member }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const optionalBalances = [
    { label: t('common.bucket.goal'), coins: member.goalBalance },
    { label: t('approvals.balances.onHold'), coins: member.held },
  ];
  const balances = [
    { label: t('common.bucket.spendable'), coins: member.spendable },
    { label: t('common.bucket.savings'), coins: member.savings },
    ...optionalBalances.filter(({ coins }) => coins > 0),
  ];
  const balanceTexts = balances.map((balance) => t('approvals.balances.labelledAmount', balance));
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      accessibilityLabel={[member.name, ...balanceTexts].join(', ')}
      onPress={() => navigation.navigate('MemberOverview', { memberId: member.id })}
    >
      <Row gap="sm" wrap style={styles.balances}>
        {balances.map(({ label, coins }) => (
          <View key={label} style={styles.balance}>
            <AppText variant="label" color="secondary">
              {label}
            </AppText>
            <PulseOnChange value={coins}>
              <CoinAmount coins={coins} />
            </PulseOnChange>
          </View>
        ))}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  balances: { rowGap: space.xs },
  // Three balances fit one line of a 360-point screen.
  balance: { minWidth: 62, flexShrink: 1 },
});
