/**
 * EF GNSS_Places (0524): GNSSAccumulatedDrivingRecord, Annex IC, Appendix 1, 2.79. The vehicle
 * unit writes one for every 3 hours of accumulated driving.
 *
 * Time 0+4, GNSS time 4+4, accuracy 8+1, coordinates 9+6, odometer 15+3.
 */
import type {ElementaryFile} from '../blocks';
import type {Place} from '../types';
import {readPlace} from './placeRecord';
import {readRecords, type RecordLayout} from './recordFile';

const LAYOUT: RecordLayout = {pointerBytes: 2, recordBytes: 18, timeOffset: 0};

export function readPositions(file: ElementaryFile): Place[] {
  return readRecords(file, LAYOUT, (offset, timeSeconds) =>
    readPlace(file.bytes, 'position', timeSeconds, offset + 15, offset + 9),
  );
}
