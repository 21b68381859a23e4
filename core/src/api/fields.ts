import { z } from 'zod';

import { createIssueMessage } from '../i18n/describeIssue';
import { LANGUAGES } from '../i18n/languages';
import { ICON_KEYS } from '../rules/icons';
import {
  INVITE_CODE_LENGTH,
  MAX_BALANCE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REWARD,
  MAX_TITLE_LENGTH,
  PIN_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../rules/limits';
import { normalizeCode } from '../rules/typedInput';

const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;
const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

/** PostgreSQL cannot store U+0000 or an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength).refine(isStorableText, createIssueMessage('validation.characters'));
}

export function createDecimalSchema(min: number, max: number, decimalCount: number) {
  return z
    .number()
    .min(min)
    .max(max)
    .refine(
      (value) => Number(value.toFixed(decimalCount)) === value,
      createIssueMessage('validation.decimals', { limit: decimalCount }),
    );
}

function createDigitCodeSchema(length: number) {
  return z
    .string()
    .overwrite(normalizeCode)
    .refine(
      (code) => code.length === length && /^\d+$/.test(code),
      createIssueMessage('validation.digits', { length }),
    );
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const languageSchema = z.enum(LANGUAGES);
export const iconSchema = z.enum(ICON_KEYS);
export const dateSchema = z.iso.date().refine(hasSupportedYear, createIssueMessage('validation.date'));
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, createIssueMessage('validation.date'));

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const coinsSchema = z.number().min(1).max(MAX_BALANCE).int();
export const rewardSchema = z.number().min(1).max(MAX_REWARD).int();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));
export const pinSchema = createDigitCodeSchema(PIN_LENGTH);
export const signInCodeSchema = createDigitCodeSchema(SIGN_IN_CODE_LENGTH);
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine(
    (code) => code.length === INVITE_CODE_LENGTH,
    createIssueMessage('validation.codeLength', { length: INVITE_CODE_LENGTH }),
  );

/** A keyset cursor: the `sequence` column of the last row of the previous page. */
export const cursorSchema = z.string().regex(/^\d{1,15}$/);
export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
