/**
 * The download format (Annex IC, Appendix 7, 3.4.2): blocks in any order, without a file header.
 *
 * Block: file identifier 0+2, appendix 2+1, value length 3+2, value. The appendix is 0 for data
 * and 1 for a signature of the first-generation application, and 2 and 3 for the second.
 */
import {readUint16} from './primitives';

export const FILE_ID = {
  icc: 0x0002,
  ic: 0x0005,
  applicationIdentification: 0x0501,
  events: 0x0502,
  faults: 0x0503,
  driverActivity: 0x0504,
  vehiclesUsed: 0x0505,
  places: 0x0506,
  cardDownload: 0x050e,
  identification: 0x0520,
  specificConditions: 0x0522,
  gnssPlaces: 0x0524,
  borderCrossings: 0x0528,
  loadUnloadOperations: 0x0529,
} as const;

const HEADER_BYTES = 5;
const APPLICATION_FILE_PREFIX = 0x05;
const CERTIFICATE_FILE_PREFIX = 0xc1;
const GENERATION_1_DATA_APPENDIX = 0;
const GENERATION_2_DATA_APPENDIX = 2;

export interface ElementaryFile {
  /** Shorter than `declaredByteCount` if the download ends inside this file. */
  bytes: Uint8Array;
  declaredByteCount: number;
}

/** One of the two sets of elementary files on a card. */
export interface Application {
  generation: 1 | 2;
  fileById: Map<number, ElementaryFile>;
}

export interface Download {
  /** The first-generation application, then the second; either can be without files. */
  applications: [Application, Application];
  /** `truncatedFile` if the last block is cut; `corruptRecord` if a block length is wrong. */
  damageCause: 'truncatedFile' | 'corruptRecord' | null;
  /** Whether one application has two identifications, so that the file holds several downloads. */
  isJoined: boolean;
}

/** Whether the bytes at `offset`, as far as they exist, begin the identifier of a card's file. */
export function startsCardBlock(bytes: Uint8Array, offset: number): boolean {
  const prefix = bytes[offset];
  if (prefix === APPLICATION_FILE_PREFIX || prefix === CERTIFICATE_FILE_PREFIX) {
    return true;
  }
  return offset + 1 < bytes.length && isCommonFile(readUint16(bytes, offset));
}

/** ICC and IC describe the chip and belong to neither application. */
export function isCommonFile(fileId: number): boolean {
  return fileId === FILE_ID.icc || fileId === FILE_ID.ic;
}

function isDataBlock(bytes: Uint8Array, offset: number): boolean {
  const appendix = bytes[offset + 2];
  return appendix === GENERATION_1_DATA_APPENDIX || appendix === GENERATION_2_DATA_APPENDIX;
}

function getBlockEnd(bytes: Uint8Array, offset: number): number {
  return offset + HEADER_BYTES + readUint16(bytes, offset + 3);
}

interface BlockChain {
  /** The offsets of the data blocks of a card's files. */
  offsets: number[];
  /** Where the complete blocks end. */
  endOffset: number;
  hasUnknownBlock: boolean;
}

function followBlocks(bytes: Uint8Array): BlockChain {
  const offsets: number[] = [];
  let hasUnknownBlock = false;
  let offset = 0;
  while (offset + HEADER_BYTES <= bytes.length) {
    if (!startsCardBlock(bytes, offset)) {
      hasUnknownBlock = true;
    } else if (isDataBlock(bytes, offset)) {
      offsets.push(offset);
    }
    const blockEnd = getBlockEnd(bytes, offset);
    if (blockEnd > bytes.length) {
      break;
    }
    offset = blockEnd;
  }
  return {offsets, endOffset: offset, hasUnknownBlock};
}

/** Searches for data blocks that their signature block follows, ignoring all other lengths. */
function findSignedBlocks(bytes: Uint8Array): number[] {
  const offsets: number[] = [];
  let offset = bytes.indexOf(APPLICATION_FILE_PREFIX);
  while (offset >= 0) {
    const blockEnd = getBlockEnd(bytes, offset);
    const isSigned =
      isDataBlock(bytes, offset) &&
      readUint16(bytes, blockEnd) === readUint16(bytes, offset) &&
      (bytes[blockEnd + 2] & 0x7f) === bytes[offset + 2] + 1;
    if (isSigned) {
      offsets.push(offset);
    }
    offset = bytes.indexOf(APPLICATION_FILE_PREFIX, isSigned ? blockEnd : offset + 1);
  }
  return offsets;
}

function groupByApplication(bytes: Uint8Array, offsets: number[]): Omit<Download, 'damageCause'> {
  let isJoined = false;
  const applications: Download['applications'] = [
    {generation: 1, fileById: new Map()},
    {generation: 2, fileById: new Map()},
  ];
  for (const offset of offsets) {
    const {fileById} = applications[bytes[offset + 2] === GENERATION_1_DATA_APPENDIX ? 0 : 1];
    const fileId = readUint16(bytes, offset);
    if (!fileById.has(fileId)) {
      fileById.set(fileId, {
        bytes: bytes.subarray(offset + HEADER_BYTES, getBlockEnd(bytes, offset)),
        declaredByteCount: readUint16(bytes, offset + 3),
      });
    } else if (fileId === FILE_ID.identification) {
      isJoined = true;
    }
  }
  return {applications, isJoined};
}

/** Splits `bytes` into elementary files. Unknown blocks and trailing bytes are skipped. */
export function readBlocks(bytes: Uint8Array): Download {
  const {offsets, endOffset, hasUnknownBlock} = followBlocks(bytes);
  if (offsets.length > 0 && (hasUnknownBlock || endOffset < bytes.length)) {
    // A signed block that the lengths do not lead to shows that one of those lengths is wrong.
    const followedOffsets = new Set(offsets);
    const signedOffsets = findSignedBlocks(bytes);
    if (signedOffsets.some(offset => !followedOffsets.has(offset))) {
      return {...groupByApplication(bytes, signedOffsets), damageCause: 'corruptRecord'};
    }
  }
  return {
    ...groupByApplication(bytes, offsets),
    damageCause: startsCardBlock(bytes, endOffset) ? 'truncatedFile' : null,
  };
}
