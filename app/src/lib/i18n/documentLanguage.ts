import type { Language } from '@kaurimi/core/i18n/languages';

/** iOS and Android have no document. See the web sibling. */
export function setDocumentLanguage(_language: Language): void {}
