/**
 * EF Load_Unload_Operations (0529): CardLoadUnloadRecord, Annex IC, Appendix 1, 2.24d.
 *
 * Time 0+4, operation 4+1 (1 load, 2 unload, 3 both), GNSS time 5+4, accuracy 9+1,
 * coordinates 10+6, authentication status 16+1, odometer 17+3.
 */
import type {ElementaryFile} from '../blocks';
import type {Place, PlaceType} from '../types';
import {readPlace} from './placeRecord';
import {readRecords, type RecordLayout} from './recordFile';

const LAYOUT: RecordLayout = {pointerBytes: 2, recordBytes: 20, timeOffset: 0};
const TYPE_BY_OPERATION: Readonly<Record<number, PlaceType>> = {1: 'load', 2: 'unload'};

/** An operation with a reserved code counts as `loadUnload`, so that its position is kept. */
export function readLoadOperations(file: ElementaryFile): Place[] {
  const {bytes} = file;
  return readRecords(file, LAYOUT, (offset, timeSeconds) => {
    const type = TYPE_BY_OPERATION[bytes[offset + 4]] ?? 'loadUnload';
    return readPlace(bytes, type, timeSeconds, offset + 17, offset + 10);
  });
}
