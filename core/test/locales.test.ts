import { expect, onTestFinished, test, vi } from 'vitest';

import { getTranslator } from '../src/i18n/translator';
import { bn } from '../src/locales/bn/index';
import { en } from '../src/locales/en/index';
import { fr } from '../src/locales/fr/index';
import { hi } from '../src/locales/hi/index';

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

function mapPlaceholdersByKey(messages) {
  return Object.fromEntries(listMessages(messages).map(([key, message]) => [key, listPlaceholders(message)]));
}

test.each(Object.entries({ fr, hi, bn }))(
  '%s has the keys and placeholders of English',
  (_language, messages) => {
    expect(mapPlaceholdersByKey(messages)).toEqual(mapPlaceholdersByKey(en));
  },
);

test.each(Object.entries({ en, fr, hi, bn }))('%s has no empty message', (_language, messages) => {
  expect(listMessages(messages).filter(([, message]) => message.trim() === '')).toEqual([]);
});

test.each([
  ['en', 1, '1 coin'],
  ['en', 0, '0 coins'],
  ['fr', 0, '0 pièce'],
  ['fr', 1_000_000, '1\u202f000\u202f000 pièces'],
  ['hi', 100_000, '1,00,000 सिक्के'],
  ['bn', 50, '৫০ কয়েন'],
])('%s formats %i coins as "%s"', (language, count, expected) => {
  expect(getTranslator(language)('common.coins', { count })).toBe(expected);
});

test('user text that looks like i18next syntax stays text', () => {
  const params = { name: '{{title}} $& $t(common.save)', title: '<b>Bed</b>' };
  expect(getTranslator('en')('events.requested.completion', params)).toBe(
    '{{title}} $& $t(common.save) finished “<b>Bed</b>”.',
  );
});

test('a message with new user text constructs no new number format', () => {
  const t = getTranslator('en');
  t('events.completionApproved', { count: 5, title: 'First' });
  const numberFormatSpy = vi.spyOn(Intl, 'NumberFormat');
  onTestFinished(() => numberFormatSpy.mockRestore());
  t('events.completionApproved', { count: 6, title: 'Second' });
  expect(numberFormatSpy).not.toHaveBeenCalled();
});
