/** Builds driver card files for the tests, the sample cards and the benchmark. */
import {buildBlocks} from './buildBlocks';
import {encodeInteger} from './encodeFields';
import type {Block, CardOptions} from './types';

const BLOCK_HEADER_BYTES = 5;
const VEHICLE_UNIT_PREFIX = [0x76, 0x06];

export function joinBlocks(blocks: Block[], prefix: number[] = []): Uint8Array {
  const byteCount = blocks.reduce((sum, {value}) => sum + BLOCK_HEADER_BYTES + value.length, 0);
  const bytes = new Uint8Array(prefix.length + byteCount);
  bytes.set(prefix);
  let offset = prefix.length;
  for (const {fileId, appendix, value} of blocks) {
    bytes.set([...encodeInteger(fileId, 2), appendix, ...encodeInteger(value.length, 2)], offset);
    bytes.set(value, offset + BLOCK_HEADER_BYTES);
    offset += BLOCK_HEADER_BYTES + value.length;
  }
  return bytes;
}

/** A complete download with dummy signatures. See `CardOptions` for the defaults. */
export function buildCardFile(options: CardOptions = {}): Uint8Array {
  return joinBlocks(buildBlocks(options), options.hasVehicleUnitPrefix ? VEHICLE_UNIT_PREFIX : []);
}
