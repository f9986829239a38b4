import {readFileSync} from 'node:fs';
import path from 'node:path';
import {runReactNativeCli, type NativePlatform} from './toolchain';

interface ReleaseBundle {
  bundlePath: string;
  sourceMap: {sources: string[]; sourcesContent: string[]};
}

export function buildReleaseBundle(
  platform: NativePlatform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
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
  return {bundlePath, sourceMap: JSON.parse(readFileSync(sourceMapPath, 'utf8'))};
}
