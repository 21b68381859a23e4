import { isLoopbackHost } from '@kaurimi/core/rules/loopback';
import nodemailer from 'nodemailer';

import type { MailService } from './types';

// Below the app's 15-second request timeout, so a stalled SMTP server yields an explicit error.
const SMTP_TIMEOUT_MS = 10_000;

/** Ignores the URL's query string, through which nodemailer would let TLS be turned off. */
export function buildSmtpOptions(smtpUrl: string) {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopbackHost(hostname),
    // A local relay usually offers STARTTLS with a self-signed certificate, which would fail verification.
    ignoreTLS: isLoopbackHost(hostname),
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createSmtpMailService(smtpUrl: string, from: string): MailService {
  const transport = nodemailer.createTransport(buildSmtpOptions(smtpUrl));
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
