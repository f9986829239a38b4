import {inspectBundledModule} from '../../scripts/nativeChecks/inspectBundledModule';

test.each([
  'dev/sampleCards.ts',
  'test/support/fakes.ts',
  'bench/runBenchmark.ts',
  'node_modules/fflate/lib/node.cjs',
  'node_modules/@exodus/bytes/fallback/platform.browser.js',
])('rejects %s in a release bundle', modulePath => {
  expect(inspectBundledModule(modulePath, '')).toEqual([expect.stringContaining(modulePath)]);
});

test.each([
  ['days?.toSorted()', 'toSorted'],
  ['Object.groupBy(days, getKey)', 'Object.groupBy'],
  ['new TextDecoder()', 'TextDecoder'],
  ["new Intl.DisplayNames('en')", 'Intl.DisplayNames'],
])('reports %s in the app', (statement, apiName) => {
  expect(inspectBundledModule('src/a.ts', `\n${statement};`)).toEqual([
    `src/a.ts:2 uses ${apiName}, which Hermes lacks`,
  ]);
});

test('ignores an API name in a comment or a string', () => {
  expect(inspectBundledModule('src/a.ts', "// TextDecoder\nconst name = 'toSorted';")).toEqual([]);
});

test('allows a library to detect an API', () => {
  expect(inspectBundledModule('node_modules/fflate/esm/browser.js', 'typeof TextDecoder')).toEqual(
    [],
  );
});
