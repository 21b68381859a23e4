import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useRateDescription } from '../useRateDescription';
import { LockPill } from './LockPill';

/** Renders nothing when the viewer may not see the member's balances. */
export function SavingsSummaryCard({ memberId }: { memberId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const member = useOverview().members.find(({ id }) => id === memberId);
  const rateDescription = useRateDescription(member);
  if (!member) return null;

  const title = t('common.bucket.savings');
  const lockState = t(member.savingsLocked ? 'savings.locked' : 'savings.unlocked');
  const balance = t('common.coins', { count: member.savings });
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="leaf" tone="good" size={48} />}
        title={title}
        accessibilityLabel={[title, balance, rateDescription, lockState].join(', ')}
        onPress={() => navigation.navigate('Savings', { memberId })}
      >
        <Row gap="sm" wrap>
          <PulseOnChange value={member.savings}>
            <CoinAmount coins={member.savings} variant="title" />
          </PulseOnChange>
          {member.interestBasisPoints > 0 && <Pill tone="good" icon="trending-up" label={rateDescription} />}
          {member.savingsLocked && <LockPill isLocked />}
        </Row>
      </ListRow>
    </Card>
  );
}
