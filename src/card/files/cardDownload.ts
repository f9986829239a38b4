/**
 * EF Card_Download (050E): LastCardDownload, Annex IC, Appendix 1, 2.89.
 *
 * Time 0+4. It is written after the card is read, so it dates the download before this one.
 */
import type {ElementaryFile} from '../blocks';
import {readTime} from '../primitives';
import type {EpochSecond} from '../types';

const FILE_BYTES = 4;

export function readPreviousDownload({bytes}: ElementaryFile): EpochSecond | null {
  return bytes.length < FILE_BYTES ? null : readTime(bytes, 0);
}
