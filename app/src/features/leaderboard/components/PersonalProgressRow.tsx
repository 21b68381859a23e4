import type { PersonalBestRow } from '@kaurimi/core/api/leaderboard';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';

import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

import { RankedRow } from './RankedRow';

export function PersonalProgressRow({ row, date }: { row: PersonalBestRow; date: CalendarDate }) {
  const { t, formatPercent } = useLocale();
  const { coins, averageCoins, percentOfAverage, recordWeek } = row;
  const isNewRecord = recordWeek !== null && coins > recordWeek.coins;
  const percentText = percentOfAverage !== null && formatPercent(percentOfAverage);
  const averageText = percentText
    ? t('leaderboard.personal.comparison', { coins, average: averageCoins })
    : t('leaderboard.personal.noAverage');
  const recordText =
    recordWeek !== null &&
    t(isNewRecord ? 'leaderboard.personal.newRecord' : 'leaderboard.personal.recordCoins', {
      coins: recordWeek.coins,
    });

  return (
    <RankedRow
      memberId={row.memberId}
      selection={{ period: 'week', date }}
      place={row.place}
      bar={{ score: coins, maxScore: averageCoins || coins }}
      value={
        percentText ? (
          <AppText variant="heading" color={coins >= averageCoins ? 'good' : 'text'}>
            {percentText}
          </AppText>
        ) : (
          coins > 0 && <CoinAmount coins={coins} variant="heading" />
        )
      }
      accessibilityTexts={[percentText || t('common.coins', { count: coins }), averageText, recordText]}
    >
      <Pill label={averageText} />
      {recordText && <Pill icon="star" tone={isNewRecord ? 'warning' : 'neutral'} label={recordText} />}
    </RankedRow>
  );
}
