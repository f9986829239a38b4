import {createHash, randomUUID} from 'react-native-quick-crypto';
import type {Crypto} from '../types';

export const nativeCrypto: Crypto = {
  computeSha256: bytes => createHash('sha256').update(bytes).digest('hex'),
  createUuid: () => randomUUID(),
};
