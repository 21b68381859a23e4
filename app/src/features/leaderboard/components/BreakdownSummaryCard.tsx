import type { Breakdown } from '@kaurimi/core/api/leaderboard';
import type { MemberProfile } from '@kaurimi/core/api/members';
import { addDays } from '@kaurimi/core/rules/calendar';

import { BarChart } from '@/components/charts/BarChart';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { getMemberColor } from '@/design/palette';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

interface BreakdownSummaryCardProps {
  member: MemberProfile;
  breakdown: Breakdown;
  isWeek: boolean;
}

export function BreakdownSummaryCard({ member, breakdown, isWeek }: BreakdownSummaryCardProps) {
  const { t, formatDate } = useLocale();
  const color = getMemberColor(usePalette(), member.colorIndex);
  const { coins, days, startDate } = breakdown;
  const weekDates = Array.from({ length: 7 }, (_, index) => addDays(startDate, index));
  const values = weekDates.map((date) => days.find((day) => day.date === date)?.coins ?? 0);
  return (
    <Card>
      <Row>
        <Avatar member={member} size={60} />
        <Column gap="xxs" align="flex-start" grow>
          <PulseOnChange value={coins}>
            <CoinAmount coins={coins} variant="display" />
          </PulseOnChange>
          <AppText variant="caption" color="secondary">
            {t(coins > 0 ? 'leaderboard.breakdown.total' : 'leaderboard.breakdown.empty')}
          </AppText>
        </Column>
      </Row>
      {isWeek && coins > 0 && (
        <BarChart
          label={t('leaderboard.breakdown.chart')}
          categories={weekDates.map((date) => formatDate(date, 'weekdayShort'))}
          series={[{ name: t('leaderboard.coinsEarned'), color, values }]}
        />
      )}
    </Card>
  );
}
