/**
 * EF Vehicles_Used (0505): CardVehicleRecord, Annex IC, Appendix 1, 2.37.
 *
 * Odometer begin 0+3, odometer end 3+3, first use 6+4, last use 10+4, nation 14+1,
 * registration 15+14, block counter 29+2; the second generation adds the VIN 31+17.
 */
import type {ElementaryFile} from '../blocks';
import {getNationCode} from '../nations';
import {readOdometer, readTime} from '../primitives';
import {createCachedTextReader, readAsciiText, readCodePageText} from '../text';
import type {VehicleUse} from '../types';
import {readRecords, type RecordLayout} from './recordFile';

export const REGISTRATION_BYTES = 14;
const VIN_BYTES = 17;

const LAYOUT_BY_GENERATION: Record<1 | 2, RecordLayout> = {
  1: {pointerBytes: 2, recordBytes: 31, timeOffset: 6},
  2: {pointerBytes: 2, recordBytes: 48, timeOffset: 6},
};

export function readVehicleUses(file: ElementaryFile, generation: 1 | 2): VehicleUse[] {
  const {bytes} = file;
  const readRegistration = createCachedTextReader(bytes, REGISTRATION_BYTES, readCodePageText);
  const readVin = createCachedTextReader(bytes, VIN_BYTES, readAsciiText);
  return readRecords(file, LAYOUT_BY_GENERATION[generation], (offset, firstUseSeconds) => ({
    firstUseSeconds,
    lastUseSeconds: readTime(bytes, offset + 10),
    odometerBeginKm: readOdometer(bytes, offset),
    odometerEndKm: readOdometer(bytes, offset + 3),
    registration: readRegistration(offset + 15),
    registrationNation: getNationCode(bytes[offset + 14]),
    vin: generation === 2 ? readVin(offset + 31) || null : null,
    occurrenceIndex: 0,
  }));
}
