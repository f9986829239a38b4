import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DESCRIBED_EVENT_CODES} from '../../src/card/eventCodes';
import {NATION_CODES} from '../../src/card/nations';
import {getLanguageTag} from '../../src/i18n/i18n';
import {LANGUAGES, type Language} from '../../src/i18n/languages';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readTexts(language: Language) {
  const filePath = path.join(SOURCE_DIRECTORY, `i18n/languages/${language}.json`);
  return new Map(flattenTexts(JSON.parse(readFileSync(filePath, 'utf8'))));
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = readTexts('en');
const baseKeys = [...new Set([...englishTexts.keys()].map(key => key.replace(PLURAL_SUFFIX, '')))];

describe.each(LANGUAGES)('%s.json', language => {
  const texts = readTexts(language);

  it('has exactly the English keys, in every plural form of its language', () => {
    const {pluralCategories} = new Intl.PluralRules(getLanguageTag(language)).resolvedOptions();
    const expectedKeys = baseKeys.flatMap(key =>
      englishTexts.has(key) ? key : pluralCategories.map(category => `${key}_${category}`),
    );

    expect([...texts.keys()].sort()).toEqual(expectedKeys.sort());
  });

  it('has the English placeholders in every text', () => {
    const differingKeys = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(differingKeys).toEqual([]);
  });

  it('has no empty text, and no narrow no-break space, which the font lacks', () => {
    expect([...texts].filter(([, text]) => text === '' || text.includes('\u202f'))).toEqual([]);
  });
});

describe('en.json', () => {
  const source = readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .filter(name => /\.tsx?$/.test(name))
    .map(name => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');

  it('has no key that the source does not use', () => {
    // A template such as `rules.${rule}` uses every key that fits it.
    const templatePatterns = [...source.matchAll(/`([a-z]\w*\.[\w.]*\$\{[^`]*)`/g)].map(
      ([, template]) =>
        new RegExp(`^${template.replace(/\./g, '[.]').replace(/\$\{.*?\}/g, '\\w+')}$`),
    );
    // A group that is read as an object uses the keys that the source names or indexes.
    const objectGroups = [...source.matchAll(/t\('([\w.]+)', {returnObjects/g)].map(
      match => match[1],
    );
    const isReadAsObject = (key: string) =>
      key.startsWith('countries.') ||
      (objectGroups.some(group => key.startsWith(`${group}.`)) &&
        new RegExp(`[.']${key.split('.').at(-1)}\\b`).test(source));

    const unusedKeys = baseKeys.filter(
      key =>
        !source.includes(`'${key}'`) &&
        !isReadAsObject(key) &&
        !templatePatterns.some(pattern => pattern.test(key)),
    );

    expect(unusedKeys).toEqual([]);
  });

  it('names every nation that a card can record', () => {
    expect(
      Object.values(NATION_CODES).filter(code => !englishTexts.has(`countries.${code}`)),
    ).toEqual([]);
  });

  it('describes every event and fault code', () => {
    expect(DESCRIBED_EVENT_CODES.filter(code => !englishTexts.has(`eventCodes.x${code}`))).toEqual(
      [],
    );
  });
});
