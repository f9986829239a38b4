/**
 * EF Places (0506): PlaceRecord, Annex IC, Appendix 1, 2.117.
 *
 * Time 0+4, entry type 4+1 (even: begin, odd: end), nation 5+1, region 6+1, odometer 7+3; the
 * second generation adds GNSS time 10+4, accuracy 14+1 and coordinates 15+6.
 */
import type {ElementaryFile} from '../blocks';
import {getNationCode} from '../nations';
import type {Place} from '../types';
import {readPlace} from './placeRecord';
import {readRecords, type RecordLayout} from './recordFile';

const LAYOUT_BY_GENERATION: Record<1 | 2, RecordLayout> = {
  1: {pointerBytes: 1, recordBytes: 10, timeOffset: 0},
  2: {pointerBytes: 2, recordBytes: 21, timeOffset: 0},
};

export function readWorkPeriodPlaces(file: ElementaryFile, generation: 1 | 2): Place[] {
  const {bytes} = file;
  return readRecords(file, LAYOUT_BY_GENERATION[generation], (offset, timeSeconds) => {
    const type = bytes[offset + 4] % 2 === 0 ? 'begin' : 'end';
    const coordinatesOffset = generation === 2 ? offset + 15 : null;
    const place = readPlace(bytes, type, timeSeconds, offset + 7, coordinatesOffset);
    place.country = getNationCode(bytes[offset + 5]);
    place.regionCode = bytes[offset + 6] || null;
    return place;
  });
}
