import type { Family } from '@kaurimi/core/api/family';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { convertCoinsToMoney } from '@kaurimi/core/rules/money';
import { getLocalDateTime } from '@kaurimi/core/rules/timeZone';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

/** `regionalLocale` is `language` with the device's region, which decides date order and the 12-hour clock. */
export function createFormatters(language: string, regionalLocale: string) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 4 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 2 });
  const getCurrencyFormat = memoizeByKey(
    (currency: string) =>
      new Intl.NumberFormat(regionalLocale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
  );
  const getDateFormat = memoizeByKey(
    (style: DateStyle) => new Intl.DateTimeFormat(regionalLocale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  /** `moneyValue` is already rounded to 2 decimals by core. */
  function formatMoney(moneyValue: string, currencyCode: string): string {
    return getCurrencyFormat(currencyCode).format(Number(moneyValue));
  }

  return {
    formatMoney,
    formatNumber: (value: number) => numberFormat.format(value),
    /** 20 gives "20%". */
    formatPercent: (percent: number) => percentFormat.format(percent / 100),
    formatCoinValue: (coins: number, family: Pick<Family, 'coinRateScaled' | 'currencyCode'>) =>
      formatMoney(convertCoinsToMoney(coins, family.coinRateScaled), family.currencyCode),
    formatDate: (date: CalendarDate, style: DateStyle = 'dayMonth') =>
      getDateFormat(style).format(new Date(`${date}T00:00:00Z`)),
    /** Pass the family's time zone: the device's own zone must not affect what is shown. */
    formatInstant(instant: string, timeZone: string, style: DateStyle = 'dateTime'): string {
      const { date, time } = getLocalDateTime(instant, timeZone);
      return getDateFormat(style).format(new Date(`${date}T${time}:00Z`));
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
