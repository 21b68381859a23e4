import { assignmentStatusSchema, type WeekGrid } from '@kaurimi/core/api/tasks';
import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { useLocale } from '@/lib/i18n/useLocale';

import { AssignmentMark } from './AssignmentMark';

export function WeekGridTable({ grid, today }: { grid: WeekGrid; today: CalendarDate }) {
  const { t, formatDate } = useLocale();
  if (grid.rows.length === 0) return <AppText color="secondary">{t('approvals.week.empty')}</AppText>;

  const dates = Array.from({ length: 7 }, (_, index) => addDays(grid.startDate, index));
  const usedStatuses = assignmentStatusSchema.options.filter((status) =>
    grid.rows.some(({ days }) => days.includes(status)),
  );

  function describeRow({ title, days }: WeekGrid['rows'][number]): string {
    const dayTexts = dates.flatMap((date, index) => {
      const status = days[index];
      if (!status) return [];
      return t('approvals.week.dayStatus', {
        day: formatDate(date, 'weekday'),
        status: t(`approvals.week.status.${status}`),
      });
    });
    return [title, ...dayTexts].join(', ');
  }

  return (
    <Column>
      <Row aria-hidden gap="xs" wrap>
        <View style={styles.title} />
        <Row gap="xxs" style={styles.days}>
          {dates.map((date) => (
            <AppText
              key={date}
              variant={date === today ? 'captionStrong' : 'caption'}
              color={date === today ? 'accent' : 'secondary'}
              align="center"
              style={[styles.weekday, date === today && styles.today]}
            >
              {formatDate(date, 'weekdayNarrow')}
            </AppText>
          ))}
        </Row>
      </Row>
      {grid.rows.map((row) => (
        <Row key={row.taskId} accessible role="img" aria-label={describeRow(row)} gap="xs" wrap>
          <Row gap="sm" style={styles.title}>
            <EmojiTile icon={row.icon} size={28} />
            <AppText variant="captionStrong">{row.title}</AppText>
          </Row>
          <Row gap="xxs" style={styles.days}>
            {dates.map((date, index) => (
              <Column key={date} align="center" grow>
                <AssignmentMark status={row.days[index] ?? null} />
              </Column>
            ))}
          </Row>
        </Row>
      ))}
      <Row aria-hidden wrap>
        {usedStatuses.map((status) => (
          <Row key={status} gap="xs">
            <AssignmentMark status={status} size={20} />
            <AppText variant="label" color="secondary">
              {t(`approvals.week.status.${status}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

// The days sit beside the title where both flex bases fit, and wrap below it on a phone.
const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  days: { flexGrow: 1, flexShrink: 1, flexBasis: 250 },
  weekday: { flex: 1 },
  today: { textDecorationLine: 'underline' },
});
