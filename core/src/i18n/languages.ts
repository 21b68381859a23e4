export const LANGUAGES = ['en', 'fr', 'hi', 'bn'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Maps a BCP 47 tag or an Accept-Language header to a supported language, or to English. */
export function resolveLanguage(languageTag: string | null | undefined): Language {
  const primarySubtag = languageTag?.toLowerCase().split(/[^a-z]/)[0];
  return LANGUAGES.find((language) => language === primarySubtag) ?? 'en';
}
