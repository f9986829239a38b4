/** Decodes the elementary files of one application, and notes which of them are incomplete. */
import {type Application, type ElementaryFile, FILE_ID, isCommonFile} from './blocks';
import {readCardVersion} from './files/applicationIdentification';
import {readBorderCrossings} from './files/borderCrossings';
import {readPreviousDownload} from './files/cardDownload';
import {type DayRecord, readDriverActivity} from './files/driverActivity';
import {readEvents, readFaults} from './files/eventsAndFaults';
import {readPositions} from './files/gnssPlaces';
import {readLoadOperations} from './files/loadUnloadOperations';
import {readWorkPeriodPlaces} from './files/places';
import {readConditions} from './files/specificConditions';
import {readVehicleUses} from './files/vehiclesUsed';
import type {CardRecords, EpochSecond, MissingPart} from './types';

export interface ApplicationData extends CardRecords {
  version: 1 | 2;
  previousDownloadSeconds: EpochSecond | null;
  dayRecords: DayRecord[];
  /** Whether the activity buffer is invalid although all of its bytes are present. */
  hasCorruptDayRecord: boolean;
  /** The parts whose mandatory files are absent or cut. */
  incompleteParts: MissingPart[];
}

type MandatoryFile = [fileId: number, part: MissingPart];

/** The decoded files that every download must hold (Annex IC, Appendix 7, DDP_035). */
const GENERATION_1_FILES: MandatoryFile[] = [
  [FILE_ID.driverActivity, 'activities'],
  [FILE_ID.vehiclesUsed, 'vehicles'],
  [FILE_ID.places, 'places'],
  [FILE_ID.events, 'events'],
  [FILE_ID.faults, 'events'],
  [FILE_ID.specificConditions, 'conditions'],
];
const VERSION_1_FILES: MandatoryFile[] = [...GENERATION_1_FILES, [FILE_ID.gnssPlaces, 'places']];
const VERSION_2_FILES: MandatoryFile[] = [
  ...VERSION_1_FILES,
  [FILE_ID.borderCrossings, 'places'],
  [FILE_ID.loadUnloadOperations, 'places'],
];

function isComplete(file: ElementaryFile | undefined): boolean {
  return file !== undefined && file.bytes.length === file.declaredByteCount;
}

/** A download can leave out either application, but none that it has begun. */
function getMandatoryFiles({generation, fileById}: Application, version: 1 | 2): MandatoryFile[] {
  const fileIds = Array.from(fileById.keys());
  if (generation === 1) {
    return fileIds.every(isCommonFile) ? [] : GENERATION_1_FILES;
  }
  if (fileIds.length === 0) {
    return [];
  }
  return version === 2 ? VERSION_2_FILES : VERSION_1_FILES;
}

export function readApplication(application: Application): ApplicationData {
  const {generation, fileById} = application;

  function readFile<T>(
    fileId: number,
    decode: (file: ElementaryFile, generation: 1 | 2) => T,
  ): T | null {
    const file = fileById.get(fileId);
    return file ? decode(file, generation) : null;
  }

  const version = readFile(FILE_ID.applicationIdentification, readCardVersion) ?? 1;
  const activity = readFile(FILE_ID.driverActivity, readDriverActivity);
  return {
    version,
    previousDownloadSeconds: readFile(FILE_ID.cardDownload, readPreviousDownload),
    dayRecords: activity?.records ?? [],
    hasCorruptDayRecord:
      activity !== null && activity.isDamaged && isComplete(fileById.get(FILE_ID.driverActivity)),
    vehicleUses: readFile(FILE_ID.vehiclesUsed, readVehicleUses) ?? [],
    places: (readFile(FILE_ID.places, readWorkPeriodPlaces) ?? []).concat(
      readFile(FILE_ID.gnssPlaces, readPositions) ?? [],
      readFile(FILE_ID.borderCrossings, readBorderCrossings) ?? [],
      readFile(FILE_ID.loadUnloadOperations, readLoadOperations) ?? [],
    ),
    events: (readFile(FILE_ID.events, readEvents) ?? []).concat(
      readFile(FILE_ID.faults, readFaults) ?? [],
    ),
    conditions: readFile(FILE_ID.specificConditions, readConditions) ?? [],
    incompleteParts: getMandatoryFiles(application, version)
      .filter(([fileId]) => !isComplete(fileById.get(fileId)))
      .map(([, part]) => part),
  };
}
