import ts from 'typescript';

const TOOLING_MODULE = /^(dev|test|bench|scripts)\//;
const APP_MODULE = /^(App\.tsx|index\.js|src\/.*\.tsx?)$/;
/** Library builds for Node or browsers, which Metro picks if its export conditions are wrong. */
const NON_HERMES_BUILDS = [
  /node_modules\/fflate\/(lib\/node\.cjs|esm\/index\.mjs)$/,
  /node_modules\/@exodus\/bytes\/.*\.(browser|node)\.js$/,
];

/** Node provides these to the tests, so no test notices that Hermes does not. */
const MISSING_GLOBALS = new Set(['Buffer', 'TextDecoder', 'WebAssembly', 'structuredClone']);
const MISSING_METHODS = new Set(['toReversed', 'toSorted', 'toSpliced']);
const MISSING_STATIC_MEMBERS = new Set([
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
]);

/** Returns the reasons why a module must not ship. `modulePath` is relative to the project. */
export function inspectBundledModule(modulePath: string, sourceText: string): string[] {
  if (TOOLING_MODULE.test(modulePath)) {
    return [`${modulePath} is development code`];
  }
  if (NON_HERMES_BUILDS.some(pattern => pattern.test(modulePath))) {
    return [`${modulePath} is not a build for Hermes`];
  }
  return APP_MODULE.test(modulePath) ? findMissingApis(modulePath, sourceText) : [];
}

function findMissingApis(modulePath: string, sourceText: string): string[] {
  const sourceFile = ts.createSourceFile(modulePath, sourceText, ts.ScriptTarget.Latest, true);
  const failures: string[] = [];

  function visitNode(node: ts.Node): void {
    const apiName = getMissingApiName(node);
    if (apiName) {
      const {line} = sourceFile.getLineAndCharacterOfPosition(node.getStart());
      failures.push(`${modulePath}:${line + 1} uses ${apiName}, which Hermes lacks`);
    }
    ts.forEachChild(node, visitNode);
  }

  visitNode(sourceFile);
  return failures;
}

function getMissingApiName(node: ts.Node): string | null {
  if (ts.isIdentifier(node)) {
    return MISSING_GLOBALS.has(node.text) || MISSING_METHODS.has(node.text) ? node.text : null;
  }
  if (ts.isPropertyAccessExpression(node) && ts.isIdentifier(node.expression)) {
    const memberName = `${node.expression.text}.${node.name.text}`;
    return MISSING_STATIC_MEMBERS.has(memberName) ? memberName : null;
  }
  return null;
}
