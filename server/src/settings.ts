import { planSchema } from '@kaurimi/core/api/family';
import { z } from 'zod';

import { StartupError } from './startup';

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/^[^\r\n]*\S@\S[^\r\n]*$/, 'must contain an e-mail address'),
  PHOTO_DIR: z.string(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXY_ADDRESSES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')),
    )
    .optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6_000),
  NEW_FAMILY_PLAN: planSchema.default('free'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyValues = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(nonEmptyValues);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in nonEmptyValues ? `${name} is invalid: ${issue.message}` : `${name} is not set`;
  });
  throw new StartupError(messages.join('\n'));
}
