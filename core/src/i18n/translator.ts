import { createInstance } from 'i18next';

import { bn } from '../locales/bn/index';
import { en } from '../locales/en/index';
import { fr } from '../locales/fr/index';
import { hi } from '../locales/hi/index';
import { formatMessageNumber } from './formatMessageNumber';
import type { Language } from './languages';
import { I18N_OPTIONS, type Translate } from './options';

const i18n = createInstance();
void i18n.init({
  ...I18N_OPTIONS,
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    hi: { translation: hi },
    bn: { translation: bn },
  },
});
i18n.services.formatter?.add('number', formatMessageNumber);

/** For the server, which needs all languages at once. The app loads one language at a time. */
export function getTranslator(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, lng: language });
}
