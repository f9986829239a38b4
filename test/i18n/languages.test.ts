import {chooseLanguage} from '../../src/i18n/languages';

describe('chooseLanguage', () => {
  it('takes the first supported device language', () => {
    expect(chooseLanguage(['uk-UA', 'pl-PL', 'en-GB'])).toBe('pl');
  });

  it('ignores the region', () => {
    expect(chooseLanguage(['pt-BR'])).toBe('pt');
  });

  it('falls back to English', () => {
    expect(chooseLanguage(['nl-NL'])).toBe('en');
  });
});
