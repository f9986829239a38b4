import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT, runReactNativeCli} from './toolchain';
import type {NativePlatform} from './toolchain';

/** Generates the native interfaces from every library's specification. */
export function checkCodegen(platform: NativePlatform, outputDirectory: string): string[] {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeCli([
    'codegen',
    `--path=${PROJECT_ROOT}`,
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  const entries = existsSync(outputPath)
    ? readdirSync(outputPath, {recursive: true, encoding: 'utf8'})
    : [];
  const headerCount = entries.filter(entry => entry.endsWith('.h')).length;
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
  return headerCount > 0 ? [] : ['codegen wrote no header'];
}
