/** What a holder's imported files, taken together, do and do not cover. */
import type {EpochDay, EpochSecond} from '../card/types';
import {convertSecondsToTime, getEpochDay, MINUTES_PER_DAY, unitePeriods} from '../timeline/time';
import type {History, Period} from '../timeline/types';
import type {ImportedFile} from './importedFiles';

function getCoverage(
  files: ImportedFile[],
  getOldestSeconds: (file: ImportedFile) => EpochSecond | null,
): Period[] {
  const periods = files.flatMap(file => {
    const oldestSeconds = getOldestSeconds(file);
    return oldestSeconds === null || file.dataEndTime === null
      ? []
      : [{startTime: convertSecondsToTime(oldestSeconds), endTime: file.dataEndTime + 1}];
  });
  return unitePeriods(periods.filter(period => period.endTime > period.startTime));
}

export function getRecordCoverage(files: ImportedFile[]): History['recordCoverage'] {
  return {
    vehicles: getCoverage(files, file => file.oldestVehicleSeconds),
    places: getCoverage(files, file => file.oldestPlaceSeconds),
    positions: getCoverage(files, file => file.oldestPositionSeconds),
  };
}

interface DayEvidence {
  files: ImportedFile[];
  recordedEpochDays: ReadonlyMap<EpochDay, unknown>;
  /** The days on which a vehicle record shows a distance. */
  drivenEpochDays: ReadonlySet<EpochDay>;
}

/**
 * The UTC days in `period` that lack a record although the card may have been used. A date without
 * a record is normal only if an undamaged file spans it and no vehicle was driven on it. Otherwise
 * the day was lost to a partial import, or overwritten before it was downloaded.
 */
export function listLostPeriods(
  {files, recordedEpochDays, drivenEpochDays}: DayEvidence,
  period: Period,
): Period[] {
  const undamagedFiles = files.filter(file => !file.damage?.missingParts.includes('activities'));
  const lostDays: Period[] = [];
  for (
    let epochDay = getEpochDay(period.startTime);
    epochDay * MINUTES_PER_DAY < period.endTime;
    epochDay++
  ) {
    const time = epochDay * MINUTES_PER_DAY;
    const spansDay = ({dataStartTime, dataEndTime}: ImportedFile): boolean =>
      dataStartTime !== null && dataEndTime !== null && dataStartTime <= time && time < dataEndTime;
    if (
      !recordedEpochDays.has(epochDay) &&
      (drivenEpochDays.has(epochDay) || !undamagedFiles.some(spansDay))
    ) {
      lostDays.push({startTime: time, endTime: time + MINUTES_PER_DAY});
    }
  }
  return unitePeriods(lostDays);
}
