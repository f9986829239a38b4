/**
 * EF Identification (0520): CardIdentification and DriverCardHolderIdentification, Annex IC,
 * Appendix 1, 2.24 and 2.62.
 *
 * Issuing nation 0+1, card number 1+16, authority 17+36, issue time 53+4, valid from 57+4,
 * expiry 61+4, surname 65+36, first names 101+36, birth date 137+4, language 141+2.
 */
import type {ElementaryFile} from '../blocks';
import {getNationCode} from '../nations';
import {readTime} from '../primitives';
import {readAsciiText, readCodePageText} from '../text';
import type {CardIdentification} from '../types';

const FILE_BYTES = 143;
const CARD_NUMBER_BYTES = 16;
const NAME_BYTES = 36;

/** Null if `file` is incomplete or has no card number. */
export function readIdentification({bytes}: ElementaryFile): CardIdentification | null {
  const cardNumber = bytes.length < FILE_BYTES ? '' : readAsciiText(bytes, 1, CARD_NUMBER_BYTES);
  if (cardNumber === '') {
    return null;
  }
  return {
    cardNumber,
    issuingNation: getNationCode(bytes[0]),
    surname: readCodePageText(bytes, 65, NAME_BYTES),
    firstNames: readCodePageText(bytes, 101, NAME_BYTES),
    issueSeconds: readTime(bytes, 53),
    expirySeconds: readTime(bytes, 61),
  };
}
