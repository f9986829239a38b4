import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the standard output. A failure throws an error that includes the standard error. */
function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}

export function runReactNativeCli(commandArguments: string[]): string {
  const cliPath = path.join(NODE_MODULES, 'react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}

export function runHermesCompiler(commandArguments: string[]): void {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}.`);
  }
  runCommand(path.join(NODE_MODULES, 'hermes-compiler/hermesc', executable), commandArguments);
}
