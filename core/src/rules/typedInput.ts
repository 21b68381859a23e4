import type { Language } from '../i18n/languages';

// Matches Western (1,000,000) and Indian (10,00,000) digit grouping.
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const BENGALI_DIGITS = '০১২৩৪৫৬৭৮৯';

/** Converts Devanagari, Bengali and full-width digits to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/[০-৯]/g, (digit) => String(BENGALI_DIGITS.indexOf(digit)));
}

/** Removes white space, dashes and invisible marks from a code, and converts it to upper case. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .toUpperCase();
}

function normalizeNumberText(text: string): string {
  return normalizeDigits(text).replace(/\s/g, '').replace('\u2212', '-').replace(/^\+/, '');
}

/** Returns null unless `text` is a number. In French, a comma is always the decimal separator. */
export function parseDecimal(text: string, language: Language): number | null {
  const compactText = normalizeNumberText(text);
  const isCommaGrouped = language !== 'fr' && COMMA_GROUPED_NUMBER.test(compactText);
  const numberText = compactText.replace(/,/g, isCommaGrouped ? '' : '.');
  return DECIMAL_NUMBER.test(numberText) ? Number(numberText) : null;
}

/** Returns null unless `text` is an integer. "1.000" is ambiguous and also returns null. */
export function parseInteger(text: string): number | null {
  const compactText = normalizeNumberText(text);
  const numberText = COMMA_GROUPED_NUMBER.test(compactText) ? compactText.replace(/,/g, '') : compactText;
  return /^-?\d+([.,]0{0,2})?$/.test(numberText) ? Number.parseInt(numberText, 10) : null;
}
