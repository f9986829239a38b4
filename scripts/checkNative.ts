/** Runs every step of a release build that needs neither Xcode nor the Android SDK. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAutolinking} from './nativeChecks/checkAutolinking';
import {checkCodegen} from './nativeChecks/checkCodegen';
import {checkReleaseBundle} from './nativeChecks/checkReleaseBundle';
import {PLATFORMS} from './nativeChecks/toolchain';

function checkNative(outputDirectory: string): string[] {
  return [
    ...checkAutolinking(),
    ...PLATFORMS.flatMap(platform =>
      [
        ...checkCodegen(platform, outputDirectory),
        ...checkReleaseBundle(platform, outputDirectory),
      ].map(failure => `${platform}: ${failure}`),
    ),
  ];
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tacholine-native-'));
try {
  const failures = checkNative(temporaryDirectory);
  failures.forEach(failure => console.error(`FAIL ${failure}`));
  process.exitCode = failures.length > 0 ? 1 : 0;
} finally {
  rmSync(temporaryDirectory, {recursive: true, force: true});
}
