import type { Allowance } from '@kaurimi/core/api/allowances';
import type { MemberProfile } from '@kaurimi/core/api/members';

import { Row } from '@/components/layout/Row';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function AllowanceCard({ member, allowance }: { member: MemberProfile; allowance?: Allowance }) {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  const rowProps = {
    leading: <Avatar member={member} />,
    title: member.name,
    onPress: () => navigation.navigate('AllowanceForm', { memberId: member.id }),
  };
  if (!allowance) {
    return (
      <Card>
        <ListRow {...rowProps} subtitle={t('allowances.none')} />
      </Card>
    );
  }

  const { amount, period, paused, nextPaymentDate } = allowance;
  const terms = t(`allowances.terms.${period}`, { count: amount });
  const status = paused
    ? t('allowances.paused')
    : t('allowances.next', { date: formatDate(nextPaymentDate) });
  return (
    <Card>
      <ListRow {...rowProps} subtitle={terms} accessibilityLabel={[member.name, terms, status].join(', ')}>
        <Row>
          <Pill tone={paused ? 'warning' : 'good'} icon={paused ? 'pause' : 'calendar'} label={status} />
        </Row>
      </ListRow>
    </Card>
  );
}
