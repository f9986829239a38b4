import {createFormatter, type Formatter} from '../../src/i18n/formatter';
import {createI18n} from '../../src/i18n/i18n';
import type {Language} from '../../src/i18n/languages';

interface Options {
  language?: Language;
  timeZone?: string;
  uses24HourClock?: boolean;
}

export async function createTestFormatter({
  language = 'en',
  timeZone = 'UTC',
  uses24HourClock = true,
}: Options = {}): Promise<Formatter> {
  const {t, language: languageTag} = await createI18n(language);
  return createFormatter({t, languageTag, timeZone, uses24HourClock});
}
