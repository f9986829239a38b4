/**
 * EF Events_Data (0502) and EF Faults_Data (0503): CardEventRecord and CardFaultRecord, Annex IC,
 * Appendix 1, 2.20 and 2.22. The records are grouped by type and have no pointer.
 *
 * Code 0+1, begin 1+4, end 5+4, nation 9+1, registration 10+14.
 */
import type {ElementaryFile} from '../blocks';
import {readTime} from '../primitives';
import {createCachedTextReader, readCodePageText} from '../text';
import type {CardEvent} from '../types';
import {readRecords, type RecordLayout} from './recordFile';
import {REGISTRATION_BYTES} from './vehiclesUsed';

const LAYOUT: RecordLayout = {pointerBytes: 0, recordBytes: 24, timeOffset: 1};

function readEventRecords(file: ElementaryFile, kind: CardEvent['kind']): CardEvent[] {
  const {bytes} = file;
  const readRegistration = createCachedTextReader(bytes, REGISTRATION_BYTES, readCodePageText);
  return readRecords(file, LAYOUT, (offset, beginSeconds) => ({
    kind,
    code: bytes[offset],
    beginSeconds,
    endSeconds: readTime(bytes, offset + 5),
    vehicleRegistration: readRegistration(offset + 10) || null,
    occurrenceIndex: 0,
  }));
}

export function readEvents(file: ElementaryFile): CardEvent[] {
  return readEventRecords(file, 'event');
}

export function readFaults(file: ElementaryFile): CardEvent[] {
  return readEventRecords(file, 'fault');
}
