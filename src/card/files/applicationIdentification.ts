/**
 * EF Application_Identification (0501): DriverCardApplicationIdentification, Annex IC,
 * Appendix 1, 2.61.
 *
 * Card type 0+1, structure version 1+2, then capacities, which the block lengths also give.
 */
import type {ElementaryFile} from '../blocks';
import {readUint16} from '../primitives';
import type {ForeignFileKind} from '../types';

export type CardType = 'driverCard' | ForeignFileKind;

const CARD_TYPE_BY_CODE: Readonly<Record<number, CardType>> = {
  1: 'driverCard',
  2: 'workshopCard',
  3: 'controlCard',
  4: 'companyCard',
};

const VERSION_2_STRUCTURE = 0x0101;

/** Null if `file` is cut before the card type. */
export function readCardType({bytes}: ElementaryFile): CardType | null {
  return bytes.length === 0 ? null : (CARD_TYPE_BY_CODE[bytes[0]] ?? 'other');
}

/** Only the file of the second-generation application tells the version. */
export function readCardVersion({bytes}: ElementaryFile): 1 | 2 {
  return readUint16(bytes, 1) >= VERSION_2_STRUCTURE ? 2 : 1;
}
