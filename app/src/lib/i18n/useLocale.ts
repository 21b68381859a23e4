import type { Language } from '@kaurimi/core/i18n/languages';
import type { Translate } from '@kaurimi/core/i18n/options';

import { createRequiredContext } from '@/lib/createRequiredContext';

import type { Formatters } from './formatters';

export interface Locale extends Formatters {
  t: Translate;
  language: Language;
  /** Changes this device's language only. A signed-in member's language comes from the server. */
  changeLanguage(language: Language): Promise<void>;
}

export const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');
