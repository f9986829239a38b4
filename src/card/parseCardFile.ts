/** Turns the bytes of a download into a driver card, or into the reason why they are not one. */
import {type Download, type ElementaryFile, FILE_ID, readBlocks, startsCardBlock} from './blocks';
import {readCardType} from './files/applicationIdentification';
import {readIdentification} from './files/identification';
import {MAX_CARD_FILE_BYTES} from './limits';
import {mergeDays} from './mergeDays';
import {mergeRecords} from './mergeRecords';
import {removeImplausibleDates} from './plausibleDates';
import {type ApplicationData, readApplication} from './readApplication';
import type {
  CardDamage,
  CardIdentification,
  DamageCause,
  DriverCard,
  ForeignFileKind,
  MissingPart,
  ParseResult,
} from './types';

/** A response of a vehicle unit begins with this byte and a transfer type (Appendix 7, 2.2.6). */
const RESPONSE_SERVICE_ID = 0x76;
const CARD_TRANSFER_TYPE = 0x06;
const VEHICLE_UNIT_TRANSFER_TYPES = [
  0x01, 0x02, 0x03, 0x04, 0x05, 0x21, 0x22, 0x23, 0x24, 0x25, 0x00, 0x31, 0x32, 0x33, 0x34, 0x35,
];

const MISSING_PARTS: MissingPart[] = ['activities', 'vehicles', 'places', 'events', 'conditions'];

function rejectForeignFile(fileKind: ForeignFileKind): ParseResult {
  return {error: {code: 'notDriverCard', fileKind}};
}

/** The values that `decode` gives for each application's copy of a file, second generation first. */
function decodeCopies<T>(
  {applications}: Download,
  fileId: number,
  decode: (file: ElementaryFile) => T | null,
): T[] {
  return [applications[1], applications[0]].flatMap(({fileById}) => {
    const file = fileById.get(fileId);
    return (file && decode(file)) ?? [];
  });
}

function describeDamage(
  download: Download,
  applications: ApplicationData[],
  hasImplausibleDate: boolean,
): CardDamage | null {
  const parts = new Set(applications.flatMap(application => application.incompleteParts));
  const causes = new Set<DamageCause>();
  if (download.damageCause !== null || parts.size > 0) {
    causes.add(download.damageCause ?? 'truncatedFile');
  }
  if (applications.some(application => application.hasCorruptDayRecord)) {
    causes.add('corruptRecord');
    parts.add('activities');
  }
  if (hasImplausibleDate) {
    causes.add('implausibleDate');
    parts.add('activities');
  }
  if (causes.size === 0) {
    return null;
  }
  return {causes: Array.from(causes), missingParts: MISSING_PARTS.filter(part => parts.has(part))};
}

function readDriverCard(download: Download, identification: CardIdentification): DriverCard {
  const applications = download.applications.map(readApplication);
  const [generation1, generation2] = applications;
  const records = mergeRecords(generation1, generation2);
  const dayRecords = removeImplausibleDates([generation1.dayRecords, generation2.dayRecords], {
    vehicleUses: records.vehicleUses,
    expirySeconds: identification.expirySeconds,
  });
  const hasImplausibleDate = applications.some(
    (application, index) => dayRecords[index].length < application.dayRecords.length,
  );
  const downloadTimes = applications.map(application => application.previousDownloadSeconds ?? 0);
  return {
    generation: download.applications[1].fileById.size > 0 ? 2 : 1,
    version: generation2.version,
    identification,
    previousDownloadSeconds: Math.max(...downloadTimes) || null,
    days: mergeDays(dayRecords),
    ...records,
    damage: describeDamage(download, applications, hasImplausibleDate),
  };
}

/** Decides by content alone, and never throws. Signatures are skipped, not verified. */
export function parseCardFile(bytes: Uint8Array): ParseResult {
  if (bytes.length > MAX_CARD_FILE_BYTES) {
    return {error: {code: 'fileTooLarge'}};
  }
  const isResponse = bytes[0] === RESPONSE_SERVICE_ID;
  if (isResponse && VEHICLE_UNIT_TRANSFER_TYPES.includes(bytes[1])) {
    return rejectForeignFile('vehicleUnit');
  }
  const hasCardPrefix = isResponse && bytes[1] === CARD_TRANSFER_TYPE;
  const download = readBlocks(hasCardPrefix ? bytes.subarray(2) : bytes);
  if (download.isJoined) {
    return rejectForeignFile('joinedDownloads');
  }
  const cardTypes = decodeCopies(download, FILE_ID.applicationIdentification, readCardType);
  const [cardType] = cardTypes;
  if (cardType === undefined) {
    const couldBeCard = bytes.length < 2 || hasCardPrefix || startsCardBlock(bytes, 0);
    return couldBeCard ? {error: {code: 'corruptFile'}} : rejectForeignFile('other');
  }
  if (cardType !== 'driverCard' && !cardTypes.includes('driverCard')) {
    return rejectForeignFile(cardType);
  }
  const [identification] = decodeCopies(download, FILE_ID.identification, readIdentification);
  return identification
    ? {card: readDriverCard(download, identification)}
    : {error: {code: 'corruptFile'}};
}
