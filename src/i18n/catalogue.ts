import type { en } from './locales/en';

type OptionalPluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many';

/** The English keys with any text. Which plural forms a language needs besides `_other` is checked by a test. */
type Translated<Section> = {
  [Key in keyof Section as Key extends `${string}_one` ? never : Key]: Section[Key] extends string
    ? string
    : Translated<Section[Key]>;
} & {
  [
    Key in keyof Section as Key extends `${infer Stem}_other` ? `${Stem}_${OptionalPluralCategory}` : never
  ]?: string;
};

export type Catalogue = Translated<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
