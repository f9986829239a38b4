/** Lists the licence of every package in the phone bundle, for the About screen. */
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildReleaseBundle} from './nativeChecks/buildReleaseBundle';
import {PROJECT_ROOT} from './nativeChecks/toolchain';

interface LicenseEntry {
  name: string;
  license: string;
  /** Empty if the package ships no licence file. */
  text: string;
}

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Joins the lines of each paragraph, since a phone's screen is narrower than the file's lines. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function describePackage(directory: string): LicenseEntry {
  const {name, license} = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  return {name, license, text: fileName ? readLicenseText(path.join(directory, fileName)) : ''};
}

function listBundledPackages(): LicenseEntry[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tacholine-licenses-'));
  const {sources} = buildReleaseBundle('android', outputDirectory).sourceMap;
  rmSync(outputDirectory, {recursive: true});
  const directories = sources.flatMap(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
  const entries = [...new Set(directories)].map(describePackage);
  return [...new Map(entries.map(entry => [entry.name, entry])).values()].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
}

/** The font, and the native code that the packages compile in or download at build time. */
const OTHER_COMPONENTS: LicenseEntry[] = [
  {
    name: 'Manrope',
    license: 'OFL-1.1',
    text: readLicenseText(path.join(PROJECT_ROOT, 'src/assets/fonts/OFL.txt')),
  },
  {name: 'Hermes', license: 'MIT', text: ''},
  {name: 'OpenSSL', license: 'Apache-2.0', text: ''},
  {name: 'PdfBox-Android', license: 'Apache-2.0', text: ''},
  {name: 'SQLite', license: 'Public domain', text: ''},
];

writeFileSync(
  path.join(PROJECT_ROOT, 'src/assets/licenses.json'),
  `${JSON.stringify([...OTHER_COMPONENTS, ...listBundledPackages()], null, 1)}\n`,
);
