/**
 * EF Border_Crossings (0528): CardBorderCrossingRecord, Annex IC, Appendix 1, 2.11b.
 *
 * Nation left 0+1, nation entered 1+1, time 2+4, accuracy 6+1, coordinates 7+6,
 * authentication status 13+1, odometer 14+3.
 */
import type {ElementaryFile} from '../blocks';
import {getNationCode} from '../nations';
import type {Place} from '../types';
import {readPlace} from './placeRecord';
import {readRecords, type RecordLayout} from './recordFile';

const LAYOUT: RecordLayout = {pointerBytes: 2, recordBytes: 17, timeOffset: 2};

export function readBorderCrossings(file: ElementaryFile): Place[] {
  const {bytes} = file;
  return readRecords(file, LAYOUT, (offset, timeSeconds) => {
    const place = readPlace(bytes, 'border', timeSeconds, offset + 14, offset + 7);
    place.countryLeft = getNationCode(bytes[offset]);
    place.country = getNationCode(bytes[offset + 1]);
    return place;
  });
}
