import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_800ExtraBold } from '@expo-google-fonts/noto-sans-bengali/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_800ExtraBold } from '@expo-google-fonts/noto-sans-devanagari/800ExtraBold';
import type { Language } from '@kaurimi/core/i18n/languages';
import { loadAsync } from 'expo-font';

const WEIGHTS = { regular: '400Regular', strong: '600SemiBold', heavy: '800ExtraBold' } as const;

const LATIN = {
  family: 'Inter',
  lineHeightRatio: 1.35,
  assets: { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold },
};

// Devanagari and Bengali vowel signs extend above and below the line, so they need a taller line.
const TYPEFACES = {
  en: LATIN,
  fr: LATIN,
  hi: {
    family: 'NotoSansDevanagari',
    lineHeightRatio: 1.6,
    assets: {
      NotoSansDevanagari_400Regular,
      NotoSansDevanagari_600SemiBold,
      NotoSansDevanagari_800ExtraBold,
    },
  },
  bn: {
    family: 'NotoSansBengali',
    lineHeightRatio: 1.6,
    assets: { NotoSansBengali_400Regular, NotoSansBengali_600SemiBold, NotoSansBengali_800ExtraBold },
  },
};

const TEXT_VARIANTS = {
  hero: { fontSize: 40, weight: WEIGHTS.heavy },
  display: { fontSize: 28, weight: WEIGHTS.heavy },
  title: { fontSize: 22, weight: WEIGHTS.heavy },
  heading: { fontSize: 18, weight: WEIGHTS.heavy },
  bodyStrong: { fontSize: 16, weight: WEIGHTS.strong },
  body: { fontSize: 16, weight: WEIGHTS.regular },
  captionStrong: { fontSize: 14, weight: WEIGHTS.strong },
  caption: { fontSize: 14, weight: WEIGHTS.regular },
  label: { fontSize: 12, weight: WEIGHTS.strong },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextStyle(variant: TextVariant, language: Language) {
  const { fontSize, weight } = TEXT_VARIANTS[variant];
  const { family, lineHeightRatio } = TYPEFACES[language];
  return { fontSize, fontFamily: `${family}_${weight}`, lineHeight: Math.round(fontSize * lineHeightRatio) };
}

export function loadFonts(language: Language): Promise<void> {
  return loadAsync(TYPEFACES[language].assets);
}
