import type { CalendarDate } from '@kaurimi/core/rules/calendar';

/** The due periods of one member's allowance or interest. */
export interface PaymentBatch {
  dueDates: CalendarDate[];
  payPeriod(date: CalendarDate): void | Promise<void>;
  /** Advances the stored schedule past `dueDates`, and sends one notification for all of them. */
  recordResult(): void;
}
