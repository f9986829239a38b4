import {strToU8} from 'fflate';
import type {ImportContext} from '../../src/transfer/importCardFile';
import {importFiles} from '../../src/transfer/importFiles';
import type {FileResult} from '../../src/transfer/types';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {CardOptions} from '../support/cardBuilder/types';
import {createIncomingFile} from '../support/incomingFile';
import {createImportContext} from '../support/testDatabase';

export const TEXT_FILE = strToU8('Timesheet for June\n');
export const VEHICLE_UNIT_FILE = Uint8Array.of(0x76, 0x01, 0, 0, 0, 0);

/** Each `driverNumber` gives another card holder, named `Marta Driver<driverNumber>`. */
export function buildDriverFile(driverNumber: number, options: CardOptions = {}): Uint8Array {
  const cardNumber = `PT${String(driverNumber).padStart(12, '0')}01`;
  return buildCardFile({
    ...options,
    identification: {cardNumber, surname: `Driver${driverNumber}`},
  });
}

export function buildTruncatedFile(driverNumber: number): Uint8Array {
  const bytes = buildDriverFile(driverNumber, {format: 'gen1'});
  return bytes.slice(0, bytes.length - 4000);
}

/** Incompressible, and the same for the same `seed`. */
export function createNoise(byteCount: number, seed = 1): Uint8Array {
  let state = seed;
  return new Uint8Array(byteCount).map(() => {
    state = Math.imul(state, 1664525) + 1013904223;
    return state >>> 24;
  });
}

/** The error code of each rejected file, and the status of each other file. */
export function listOutcomes(results: FileResult[]): string[] {
  return results.map(result => (result.status === 'rejected' ? result.error.code : result.status));
}

export async function importBytes(bytes: Uint8Array, context?: ImportContext) {
  return importFiles(context ?? (await createImportContext()), [createIncomingFile('file', bytes)]);
}
