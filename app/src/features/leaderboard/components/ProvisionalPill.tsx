import { Row } from '@/components/layout/Row';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

export function ProvisionalPill() {
  const { t } = useLocale();
  return (
    <Row>
      <Pill tone="warning" icon="hourglass" label={t('leaderboard.provisional.label')} />
    </Row>
  );
}
