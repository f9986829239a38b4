import {statSync} from 'node:fs';
import path from 'node:path';
import {buildReleaseBundle} from './buildReleaseBundle';
import {inspectBundledModule} from './inspectBundledModule';
import {PROJECT_ROOT, runHermesCompiler} from './toolchain';
import type {NativePlatform} from './toolchain';

const BYTECODE_LIMIT_BYTES = 7_000_000;

/** Bundles and compiles the app with the options of a native release build. */
export function checkReleaseBundle(platform: NativePlatform, outputDirectory: string): string[] {
  const {bundlePath, sourceMap} = buildReleaseBundle(platform, outputDirectory);
  const bytecodePath = `${bundlePath}.hbc`;
  runHermesCompiler([
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const {sources, sourcesContent} = sourceMap;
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
