import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

export function PlanStatusCard() {
  const { t } = useLocale();
  const { plan } = useFamily();
  return (
    <Card
      tone={plan === 'premium' ? 'good' : 'accent'}
      title={t(`plan.status.${plan}.title`)}
      description={t(`plan.status.${plan}.description`)}
      trailing={<Coin size={56} />}
    />
  );
}
