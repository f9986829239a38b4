import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {inspectBundledModule} from './inspectBundledModule';
import {PROJECT_ROOT, runHermesCompiler, runReactNativeCli} from './toolchain';
import type {NativePlatform} from './toolchain';

const BYTECODE_LIMIT_BYTES = 7_000_000;

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** Bundles and compiles the app with the options of a native release build. */
export function checkReleaseBundle(platform: NativePlatform, outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `assets-${platform}`)}`,
  ]);
  runHermesCompiler([
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const {sources, sourcesContent}: SourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const failures = sources.flatMap((source, index) =>
    inspectBundledModule(getProjectRelativePath(source), sourcesContent[index]),
  );
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(`${platform}: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode`);
  if (bytecodeBytes >= BYTECODE_LIMIT_BYTES) {
    failures.push(`bytecode is ${bytecodeBytes} bytes; it must stay under ${BYTECODE_LIMIT_BYTES}`);
  }
  return failures;
}

function getProjectRelativePath(source: string): string {
  return path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/');
}
