import Ionicons from '@expo/vector-icons/Ionicons';
import { resolveLanguage } from '@kaurimi/core/i18n/languages';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@/lib/log';

import { createFormatters } from './formatters';
import { changeLanguage, getRegionalLocale, i18n, restoreLanguage } from './i18n';
import { type Locale, LocaleContext } from './useLocale';

/** Holds the app's one i18next subscription, and renders nothing until messages and fonts are loaded. */
export function LocaleProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation(undefined, { i18n, useSuspense: false });
  const [isRestored, setIsRestored] = useState(false);
  const language = resolveLanguage(i18n.language);

  useEffect(() => {
    Promise.all([restoreLanguage(), Ionicons.loadFont()])
      .catch((error) => logError('Loading messages and fonts', error))
      .finally(() => setIsRestored(true));
  }, []);

  const locale = useMemo<Locale>(
    () => ({
      ...createFormatters(language, getRegionalLocale(language)),
      t: (key, params) => t(key, params),
      language,
      changeLanguage,
    }),
    [t, language],
  );
  return isRestored ? <LocaleContext value={locale}>{children}</LocaleContext> : null;
}
