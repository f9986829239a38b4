/** Each language under its own name, in the order of the language list. */
export const LANGUAGE_NAMES = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first supported language among the device's BCP 47 `languageTags`, else English. */
export function chooseLanguage(languageTags: string[]): Language {
  const codes = languageTags.map(tag => tag.split('-')[0].toLowerCase());
  return codes.flatMap(code => LANGUAGES.filter(language => language === code)).at(0) ?? 'en';
}
