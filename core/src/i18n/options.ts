import type { InitOptions } from 'i18next';

import type { en } from '../locales/en/index';

type RemovePluralSuffix<Key> =
  Key extends `${infer Stem}_${'zero' | 'one' | 'two' | 'few' | 'many' | 'other'}`
    ? Stem extends `${infer OrdinalStem}_ordinal`
      ? OrdinalStem
      : Stem
    : Key;

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? RemovePluralSuffix<Key>
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

/** A dotted path whose first segment is the locale file: "tasks.form.title". */
export type MessageKey = KeyPaths<typeof en>;
export type MessageParams = Record<string, string | number | boolean>;
export type Translate = (key: MessageKey, params?: MessageParams) => string;

export const I18N_OPTIONS = {
  fallbackLng: 'en',
  initAsync: false,
  // Messages are only ever rendered as plain text (React Native <Text>, text/plain mail), never as HTML.
  interpolation: { escapeValue: false },
} satisfies InitOptions;
