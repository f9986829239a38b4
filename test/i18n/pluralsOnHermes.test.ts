// Hermes has no Intl.PluralRules. Each test file has its own globals, so this affects no other.
Reflect.deleteProperty(Intl, 'PluralRules');

it.each([
  ['pl', 1, '1 dzień'],
  ['pl', 5, '5 dni'],
  ['ro', 2, '2 zile'],
  ['ro', 20, '20 de zile'],
  ['pt', 0, '0 dias'],
] as const)('chooses the %s plural form for %i', async (language, count, expected) => {
  const {createI18n} = await import('../../src/i18n/i18n');
  const {t} = await createI18n(language);

  expect(t('holders.fileDays', {count, range: ''})).toContain(expected);
});
