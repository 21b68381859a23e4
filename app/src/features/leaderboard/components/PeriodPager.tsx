import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { getPeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import type { PeriodSelection } from '../periodParams';
import { useLastBoardDate } from '../useBoardQueries';

interface PeriodPagerProps {
  selection: PeriodSelection;
  onChange(date: CalendarDate): void;
}

export function PeriodPager({ selection: { period, date }, onChange }: PeriodPagerProps) {
  const { t } = useLocale();
  const { createdAt, timeZone } = useFamily();
  const lastDate = useLastBoardDate();
  const { startDate, endDate } = getPeriodRange(period, date);
  return (
    <Row gap="sm" wrap>
      <Button
        variant="outline"
        icon="chevron-back"
        label={t('leaderboard.history.earlier')}
        isDisabled={startDate <= getLocalDate(createdAt, timeZone)}
        onPress={() => onChange(getPeriodRange(period, date, -1).startDate)}
        style={styles.button}
      />
      <Button
        variant="outline"
        icon="chevron-forward"
        label={t('leaderboard.history.later')}
        isDisabled={endDate >= lastDate}
        onPress={() => onChange(getPeriodRange(period, date, 1).startDate)}
        style={[styles.button, styles.trailingIcon]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, trailingIcon: { flexDirection: 'row-reverse' } });
