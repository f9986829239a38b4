/** Lays out a download: the blocks of each application, with the order and sizes of real cards. */
import {FILE_ID} from '../../../src/card/blocks';
import type {CardIdentification, CardRecords} from '../../../src/card/types';
import {convertMillisecondsToTime, SECONDS_PER_MINUTE} from '../../../src/timeline/time';
import {deriveConditions, encodeActivityFile, splitIntoDays} from './encodeActivities';
import {
  encodeCodePageText,
  encodeInteger,
  encodeNation,
  encodeText,
  encodeTime,
} from './encodeFields';
import {
  completeRecords,
  encodeBorderCrossings,
  encodeConditions,
  encodeEvents,
  encodeLoadOperations,
  encodePositions,
  encodeVehicleUses,
  encodeWorkPeriodPlaces,
} from './encodeRecords';
import type {ActivityEntry, Block, CardOptions, DayInput} from './types';

export const DEFAULT_IDENTIFICATION: CardIdentification = {
  cardNumber: 'PT00000012344201',
  issuingNation: 'PT',
  surname: 'Costa',
  firstNames: 'Marta',
  issueSeconds: Date.parse('2024-06-14T00:00:00Z') / 1000,
  expirySeconds: Date.parse('2029-06-13T23:59:59Z') / 1000,
};
const DEFAULT_BUFFER_BYTES = 13_776;

const DEFAULT_START_TIME = '2026-03-02T06:00:00Z';
const DEFAULT_ACTIVITIES: ActivityEntry[] = [
  ['work', 15],
  ['driving', 240],
  ['break', 45],
  ['driving', 180],
];
const DUMMY_SIGNATURE_BYTE = 0x5a;

/** A value, or the size of a file that the app does not decode and that stays zero-filled. */
type FileEntry = [fileId: number, value: Uint8Array | number];

function encodeApplicationIdentification(options: CardOptions, generation: 1 | 2): Uint8Array {
  const {format = 'gen2v2', cardType = 1, bufferBytes = DEFAULT_BUFFER_BYTES} = options;
  const structureVersion = generation === 1 ? [0, 0] : [1, format === 'gen2v2' ? 1 : 0];
  const capacities =
    generation === 1 ? [112] : [112, 336, 112, 200].flatMap(count => encodeInteger(count, 2));
  return Uint8Array.from([
    cardType,
    ...structureVersion,
    12,
    24,
    ...encodeInteger(bufferBytes, 2),
    ...encodeInteger(200, 2),
    ...capacities,
  ]);
}

function encodeIdentification({identification, codePage}: CardOptions): Uint8Array {
  const card = {...DEFAULT_IDENTIFICATION, ...identification};
  const birthDate = [0x19, 0x84, 0x05, 0x17];
  return Uint8Array.from([
    encodeNation(card.issuingNation),
    ...encodeText(card.cardNumber, 16),
    ...encodeCodePageText('Card authority', 36),
    ...encodeTime(card.issueSeconds),
    ...encodeTime(card.issueSeconds),
    ...encodeTime(card.expirySeconds),
    ...encodeCodePageText(card.surname, 36, codePage),
    ...encodeCodePageText(card.firstNames, 36, codePage),
    ...birthDate,
    ...encodeText('en', 2),
  ]);
}

function createContents(options: CardOptions): CardRecords & {days: DayInput[]} {
  const startTime = convertMillisecondsToTime(Date.parse(options.startTime ?? DEFAULT_START_TIME));
  const activities = (options.activities ?? DEFAULT_ACTIVITIES).concat([
    [options.runningActivity ?? 'work', 0, options.runningActivityFlags],
  ]);
  const conditions = deriveConditions(startTime, activities).concat(options.conditions ?? []);
  const days = (options.days ?? splitIntoDays(startTime, activities)).map(day => ({
    ...day,
    distanceKm: options.distanceKmByEpochDay?.get(day.epochDay) ?? day.distanceKm,
  }));
  return {days, ...completeRecords({...options, conditions}, startTime * SECONDS_PER_MINUTE)};
}

function listSignedFiles(options: CardOptions, generation: 1 | 2): FileEntry[] {
  const {format = 'gen2v2', bufferBytes = DEFAULT_BUFFER_BYTES, bufferOffset = 0} = options;
  const {days, vehicleUses, places, events, conditions} = createContents(options);
  const files: FileEntry[] = [
    [FILE_ID.identification, encodeIdentification(options)],
    [FILE_ID.cardDownload, Uint8Array.from(encodeTime(options.previousDownloadSeconds ?? null))],
    [0x0521, 53],
    [FILE_ID.events, encodeEvents(events, 'event', generation)],
    [FILE_ID.faults, encodeEvents(events, 'fault', generation)],
    [FILE_ID.driverActivity, encodeActivityFile(days, bufferBytes, bufferOffset)],
    [FILE_ID.vehiclesUsed, encodeVehicleUses(vehicleUses, generation)],
    [FILE_ID.places, encodeWorkPeriodPlaces(places, generation)],
    [0x0507, 19],
    [0x0508, 46],
    [FILE_ID.specificConditions, encodeConditions(conditions, generation)],
  ];
  if (generation === 2) {
    files.push([0x0523, 2002], [FILE_ID.gnssPlaces, encodePositions(places)]);
  }
  if (generation === 2 && format === 'gen2v2') {
    files.push(
      [0x0525, 10],
      [0x0526, 562],
      [0x0527, 1682],
      [FILE_ID.borderCrossings, encodeBorderCrossings(places)],
      [FILE_ID.loadUnloadOperations, encodeLoadOperations(places)],
      [0x0530, 1682],
    );
  }
  return files;
}

function buildApplicationBlocks(options: CardOptions, generation: 1 | 2): Block[] {
  const appendix = generation === 1 ? 0 : 2;
  const signature = new Uint8Array(generation === 1 ? 128 : 64).fill(DUMMY_SIGNATURE_BYTE);
  const certificateIds = generation === 1 ? [0xc100, 0xc108] : [0xc101, 0xc108, 0xc109];

  function createDataBlock([fileId, value]: FileEntry): Block {
    return {fileId, appendix, value: typeof value === 'number' ? new Uint8Array(value) : value};
  }

  function createSignedBlocks(file: FileEntry): Block[] {
    return [createDataBlock(file), {fileId: file[0], appendix: appendix + 1, value: signature}];
  }

  return [
    createDataBlock([FILE_ID.icc, 25]),
    createDataBlock([FILE_ID.ic, 8]),
    ...createSignedBlocks([
      FILE_ID.applicationIdentification,
      encodeApplicationIdentification(options, generation),
    ]),
    ...certificateIds.map(fileId => createDataBlock([fileId, generation === 1 ? 194 : 205])),
    ...listSignedFiles(options, generation).flatMap(createSignedBlocks),
  ];
}

/** The blocks of a download, for tests that remove, reorder or change some before `joinBlocks`. */
export function buildBlocks(options: CardOptions = {}): Block[] {
  const blocks = buildApplicationBlocks({...options, ...options.generation1}, 1);
  return options.format === 'gen1'
    ? blocks
    : blocks.concat(buildApplicationBlocks({...options, ...options.generation2}, 2));
}
