/** What a holder's imported files, taken together, do and do not cover. */
import type {EpochSecond} from '../card/types';
import {convertSecondsToTime, getEpochDay, MINUTES_PER_DAY, unitePeriods} from '../timeline/time';
import type {EpochMinute, History, Period} from '../timeline/types';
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

/**
 * The end of the latest UTC day in `period` that is lost, or null. A date without a record is
 * normal for a card that was not used, but only an undamaged file that spans the date proves that.
 * Otherwise the day was lost to a partial import, or overwritten between two downloads.
 */
export function findLostDayEndTime(
  files: ImportedFile[],
  recordedEpochDays: ReadonlyMap<number, unknown>,
  period: Period,
): EpochMinute | null {
  const undamagedFiles = files.filter(file => !file.damage?.missingParts.includes('activities'));
  const firstEpochDay = getEpochDay(period.startTime);
  for (let epochDay = getEpochDay(period.endTime - 1); epochDay >= firstEpochDay; epochDay--) {
    const time = epochDay * MINUTES_PER_DAY;
    const spansDay = ({dataStartTime, dataEndTime}: ImportedFile): boolean =>
      dataStartTime !== null && dataEndTime !== null && dataStartTime <= time && time < dataEndTime;
    if (!recordedEpochDays.has(epochDay) && !undamagedFiles.some(spansDay)) {
      return time + MINUTES_PER_DAY;
    }
  }
  return null;
}
