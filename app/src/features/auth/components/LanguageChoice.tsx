import { type Language, LANGUAGES } from '@kaurimi/core/i18n/languages';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useLocale } from '@/lib/i18n/useLocale';

export function LanguageChoice({ onChange }: { onChange(language: Language): void }) {
  const { t, language } = useLocale();
  const choices = LANGUAGES.map((value) => ({ value, label: t(`common.languageName.${value}`) }));
  return (
    <SegmentedControl label={t('common.language')} choices={choices} value={language} onChange={onChange} />
  );
}
