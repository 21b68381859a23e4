import { expect, test } from 'vitest';

import { formatMessageNumber } from '../src/i18n/formatMessageNumber';

test('each language has its own number format', () => {
  expect(formatMessageNumber(1234, 'en', {})).toBe('1,234');
  expect(formatMessageNumber(1234, 'bn', {})).toBe('১,২৩৪');
});

test('each maximumFractionDigits has its own number format', () => {
  expect(formatMessageNumber(0.1234, 'en', {})).toBe('0.123');
  expect(formatMessageNumber(0.1234, 'en', { maximumFractionDigits: 4 })).toBe('0.1234');
});
