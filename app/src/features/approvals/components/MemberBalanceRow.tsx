import type { Member } from '@kaurimi/core/api/members';

import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { Avatar } from '@/components/ui/Avatar';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { calculateTotalCoins } from '../calculateTotalCoins';

export function MemberBalanceRow({ member }: { member: Member }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { spendable, savings, goalBalance, held } = member;
  const total = calculateTotalCoins(member);
  const lines = [
    t('tasks.split.both', { spendable, savings }),
    goalBalance > 0 && t('approvals.balances.inGoals', { count: goalBalance }),
    held > 0 && t('approvals.balances.held', { count: held }),
  ].filter(Boolean);
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      subtitle={lines.join('\n')}
      trailing={
        <PulseOnChange value={total}>
          <CoinAmount coins={total} />
        </PulseOnChange>
      }
      accessibilityLabel={[member.name, t('common.coins', { count: total }), ...lines].join(', ')}
      onPress={() => navigation.navigate('MemberOverview', { memberId: member.id })}
    />
  );
}
