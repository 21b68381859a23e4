import { z } from 'zod';

import { createIssueMessage } from '../i18n/describeIssue';
import type { Language } from '../i18n/languages';
import type { MessageKey } from '../i18n/options';
import { parseDecimal, parseInteger } from '../rules/typedInput';

type NumberSchema<Output> = z.ZodType<Output, number | null>;

function createParsedTextSchema(parseText: (text: string) => number | null, messageKey: MessageKey) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parseText(text) !== null, createIssueMessage(messageKey))
    .transform(parseText);
}

/** Adapts an API integer schema to a text input. Empty text parses as null. */
export function createIntegerInputSchema<Output>(apiSchema: NumberSchema<Output>) {
  return createParsedTextSchema(parseInteger, 'validation.integer').pipe(apiSchema);
}

/** Adapts an API decimal schema to a text input. Empty text parses as null. */
export function createDecimalInputSchema<Output>(apiSchema: NumberSchema<Output>, language: Language) {
  return createParsedTextSchema((text) => parseDecimal(text, language), 'validation.number').pipe(apiSchema);
}
