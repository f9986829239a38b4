import {getEvaluationPeriod} from '../rules/evaluationPeriod';
import type {SqlDatabase} from '../services/types';
import {buildTimeline} from '../timeline/buildTimeline';
import type {History, Period} from '../timeline/types';
import {findCardHolder} from './cardHolders';
import {listDayRecords, type DayRecord} from './dayRecords';
import {getRecordCoverage, listLostPeriods} from './fileCoverage';
import {listImportedFiles} from './importedFiles';
import {
  listConditions,
  listDrivenEpochDays,
  listEvents,
  listPlaces,
  listVehicleUses,
} from './recordQueries';

const EMPTY_PERIOD: Period = {startTime: 0, endTime: 0};

/** On the day of a card change each card records the distance driven while it was inserted. */
function sumDistances(days: DayRecord[]): History['distanceKmByEpochDay'] {
  const distances = new Map<number, number>();
  for (const {epochDay, distanceKm} of days) {
    distances.set(epochDay, (distances.get(epochDay) ?? 0) + distanceKm);
  }
  return distances;
}

/**
 * Loads a holder's records in `period`, and the activities that the rules need to evaluate it.
 * The cost depends on `period`, not on the length of the history. A holder who has no days, or who
 * has been deleted, has an empty timeline.
 */
export async function loadHistory(
  database: SqlDatabase,
  holderId: string,
  period: Period,
): Promise<History> {
  const evaluationPeriod = getEvaluationPeriod(period);
  const [holder, files, days, conditions, drivenEpochDays, vehicleUses, places, events] =
    await Promise.all([
      findCardHolder(database, holderId),
      listImportedFiles(database, holderId),
      listDayRecords(database, holderId, evaluationPeriod),
      listConditions(database, holderId, evaluationPeriod),
      listDrivenEpochDays(database, holderId, evaluationPeriod),
      listVehicleUses(database, holderId, period),
      listPlaces(database, holderId, period),
      listEvents(database, holderId, period),
    ]);

  const {startTime: dataStartTime, endTime: dataEndTime} = holder?.dataPeriod ?? EMPTY_PERIOD;
  const distanceKmByEpochDay = sumDistances(days);
  const lostPeriods = listLostPeriods(
    {files, recordedEpochDays: distanceKmByEpochDay, drivenEpochDays},
    {
      startTime: Math.max(evaluationPeriod.startTime, dataStartTime),
      endTime: Math.min(evaluationPeriod.endTime, dataEndTime),
    },
  );
  const bounds = {
    dataStartTime,
    dataEndTime,
    completeSinceTime: lostPeriods.at(-1)?.endTime ?? dataStartTime,
  };

  return {
    timeline: buildTimeline(days, conditions, bounds, evaluationPeriod),
    distanceKmByEpochDay,
    lostPeriods,
    recordCoverage: getRecordCoverage(files),
    vehicleUses,
    places,
    events,
  };
}
