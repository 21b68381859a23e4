import type { Language } from '@kaurimi/core/i18n/languages';

/** Screen readers choose their voice from this attribute. */
export function setDocumentLanguage(language: Language): void {
  document.documentElement.lang = language;
}
