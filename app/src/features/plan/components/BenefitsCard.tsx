import { FREE_PLAN_MEMBER_LIMIT } from '@kaurimi/core/rules/limits';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';

const BENEFITS = [
  { key: 'leaderboard', icon: 'trophy', tone: 'warning' },
  { key: 'challenges', icon: 'rocket', tone: 'good' },
  { key: 'reports', icon: 'bar-chart', tone: 'accent' },
  { key: 'gifts', icon: 'gift', tone: 'warning' },
  { key: 'members', icon: 'people', tone: 'good' },
] as const;

export function BenefitsCard() {
  const { t } = useLocale();
  return (
    <Card overline={t('plan.benefits.title')}>
      {BENEFITS.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`plan.benefits.${key}.title`)}
          subtitle={t(`plan.benefits.${key}.description`, { limit: FREE_PLAN_MEMBER_LIMIT })}
        />
      ))}
    </Card>
  );
}
