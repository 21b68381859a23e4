import type { Member } from '@kaurimi/core/api/members';

import { SettingsLink } from '@/components/ui/SettingsLink';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function joinSummaryParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Two rows that summarize and open the member's savings settings and spending limits. */
export function MemberRuleLinks({ member }: { member: Member }) {
  const { t, formatPercent } = useLocale();
  const navigation = useAppNavigation();
  const { id: memberId, name, dailySpendLimit, transferCap } = member;
  const savingsSummary = joinSummaryParts([
    t('members.links.savePercent', { percent: formatPercent(member.savePercent) }),
    member.interestRatePct > 0 &&
      t(`members.links.interest.${member.interestPeriod}`, {
        percent: formatPercent(member.interestRatePct),
      }),
    member.savingsLocked && t('members.links.locked'),
  ]);
  const limitsSummary = joinSummaryParts([
    dailySpendLimit === null && transferCap === null && t('members.links.noLimits'),
    dailySpendLimit !== null && t('members.links.dailyLimit', { limit: dailySpendLimit }),
    transferCap !== null && t('members.links.transferCap', { limit: transferCap }),
  ]);
  return (
    <>
      <SettingsLink
        icon="trending-up"
        tone="good"
        title={t('savings.settings.title')}
        subtitle={savingsSummary}
        accessibilityLabel={[name, t('savings.settings.title'), savingsSummary].join(', ')}
        onPress={() => navigation.navigate('SavingsSettings', { memberId })}
      />
      <SettingsLink
        icon="speedometer"
        title={t('members.links.limits')}
        subtitle={limitsSummary}
        accessibilityLabel={[name, t('members.links.limits'), limitsSummary].join(', ')}
        onPress={() => navigation.navigate('SpendingLimits', { memberId })}
      />
    </>
  );
}
