import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

/** For an app with no billing service. The operator needs the family id for `admin set-plan`. */
export function OperatorPlanCard() {
  const { t } = useLocale();
  const family = useFamily();
  return (
    <Card>
      <AppText>{t('plan.operator.message')}</AppText>
      <Row>
        <StatTile label={t('plan.operator.familyId')}>
          <AppText variant="captionStrong" selectable>
            {family.id}
          </AppText>
        </StatTile>
      </Row>
    </Card>
  );
}
