import {readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {NODE_MODULES, PLATFORMS, runReactNativeCli} from './toolchain';
import type {NativePlatform} from './toolchain';

type PerPlatform = Partial<Record<NativePlatform, object | null>>;

interface CliConfig {
  project: PerPlatform;
  dependencies: Partial<Record<string, {platforms: PerPlatform}>>;
}

/** Returns a failure for each native project or native dependency that the CLI does not find. */
export function checkAutolinking(): string[] {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const nativePackages = Object.keys(dependencies).filter(isNativeLibrary);
  console.log(`autolinking: ${nativePackages.length} native libraries`);
  return PLATFORMS.flatMap(platform => {
    if (!config.project[platform]) {
      return [`${platform}: the native project was not found`];
    }
    return nativePackages
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${platform}: ${name} is not autolinked`);
  });
}

function isNativeLibrary(packageName: string): boolean {
  const entries = readdirSync(path.join(NODE_MODULES, packageName));
  return (
    packageName !== 'react-native' &&
    entries.some(entry => entry === 'android' || entry.endsWith('.podspec'))
  );
}
