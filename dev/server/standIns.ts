import type { Clock, MailService, PushSender } from '@kaurimi/server/services/types';

export const printingMailService: MailService = {
  async send({ to, subject, text }) {
    console.log(`\n[mail stand-in] To ${to}: ${subject}\n${text}\n`);
  },
};

export const printingPushSender: PushSender = {
  async send(deviceId, title, body) {
    console.log(`[push stand-in] To device ${deviceId}: ${title}: ${body}`);
  },
};

/** Runs at normal speed from whichever instant it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
