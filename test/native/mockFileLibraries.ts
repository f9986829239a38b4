/** Replaces the libraries that every file adapter needs. Import it before the adapter. */
import {resetFileSystem} from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text: string) => new Uint8Array(Buffer.from(text, 'base64')),
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
}));

beforeEach(resetFileSystem);

/** Resolves after every promise chain that is waiting only on the fakes has run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
