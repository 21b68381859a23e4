import nodemailer from 'nodemailer';

import type { MailService } from './types';

// Below the app's 15-second request timeout, so a stalled SMTP server yields an explicit error.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailService(smtpUrl: string, from: string): MailService {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
