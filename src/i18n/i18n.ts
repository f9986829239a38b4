// Hermes has no Intl.PluralRules, without which i18next picks wrong Polish and Romanian plurals.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from './languages';

/** Each loader gives a language's texts and registers its month and weekday names with moment. */
const LANGUAGE_LOADERS: Record<Language, () => Promise<[{default: object}, unknown?]>> = {
  en: () => Promise.all([import('./languages/en.json')]),
  de: () => Promise.all([import('./languages/de.json'), import('moment/locale/de')]),
  es: () => Promise.all([import('./languages/es.json'), import('moment/locale/es')]),
  fr: () => Promise.all([import('./languages/fr.json'), import('moment/locale/fr')]),
  it: () => Promise.all([import('./languages/it.json'), import('moment/locale/it')]),
  pl: () => Promise.all([import('./languages/pl.json'), import('moment/locale/pl')]),
  pt: () => Promise.all([import('./languages/pt.json'), import('moment/locale/pt')]),
  ro: () => Promise.all([import('./languages/ro.json'), import('moment/locale/ro')]),
};

/** Plain `pt` has Brazil's plural rules, in which 0 is singular. */
export function getLanguageTag(language: Language): string {
  return language === 'pt' ? 'pt-PT' : language;
}

/** Loads `language` on first use, so that start-up evaluates only the language that is shown. */
export async function changeLanguage(i18n: I18n, language: Language): Promise<void> {
  const [texts] = await LANGUAGE_LOADERS[language]();
  const languageTag = getLanguageTag(language);
  i18n.addResourceBundle(languageTag, 'translation', texts.default);
  await i18n.changeLanguage(languageTag);
}

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  // React renders values as text, and the report renderer escapes its own output.
  await i18n.init({resources: {}, fallbackLng: false, interpolation: {escapeValue: false}});
  await changeLanguage(i18n, language);
  return i18n;
}
