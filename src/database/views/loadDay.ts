import type {Activity, CardEvent, NationCode, Place, VehicleUse} from '../../card/types';
import {findFerryPeriods, findFerryTimes, findOutOfScopePeriods} from '../../rules/conditions';
import {evaluatePeriod} from '../../rules/evaluatePeriod';
import {getEvaluationPeriod} from '../../rules/evaluationPeriod';
import {intersectPeriods} from '../../rules/periods';
import type {ClassifiedRest, PeriodEvaluation} from '../../rules/restTypes';
import type {RuleName, RuleNotice, RuleWarning} from '../../rules/warningTypes';
import type {SqlDatabase} from '../../services/types';
import {getRangePeriod} from '../../timeline/localDates';
import {listCountries} from '../../timeline/records';
import {
  clipPeriods,
  containsTime,
  convertSecondsToTime,
  getDuration,
  getOverlapMinutes,
  unitePeriods,
} from '../../timeline/time';
import {summarizeDays, type CategorizedSegment, type DaySummary} from '../../timeline/totals';
import type {EpochMinute, LocalDate, Period, Timeline} from '../../timeline/types';
import {loadHistory} from '../loadHistory';

const DRIVING_RULES: readonly RuleName[] = [
  'continuousDriving',
  'dailyDriving',
  'weeklyDriving',
  'fortnightDriving',
];

export interface DayArguments {
  holderId: string;
  date: LocalDate;
  timeZone: string;
}

/** A recorded segment with what the rules say about it. */
export interface DayEntry extends CategorizedSegment {
  /** The daily or weekly rest that this break or unknown time belongs to. */
  rest: ClassifiedRest | null;
  isFerry: boolean;
  isOutOfScope: boolean;
  /** The parts of a driving segment that lie past a driving limit. */
  excessPeriods: Period[];
}

export interface DayView {
  summary: DaySummary;
  /** The segments of `summary` without its gaps. */
  entries: DayEntry[];
  warnings: RuleWarning[];
  notices: RuleNotice[];
  /** Set on the last day of the data. */
  dataEnd: {time: EpochMinute; runningActivity: Activity | null} | null;
  vehicleUses: VehicleUse[];
  places: Place[];
  countries: NationCode[];
  events: CardEvent[];
  /** Whether an imported file holds records of that kind for any part of the day. */
  hasVehicleCoverage: boolean;
  hasPlaceCoverage: boolean;
}

function overlapsAny(periods: Period[], period: Period): boolean {
  return periods.some(other => getOverlapMinutes(other, period) > 0);
}

function listEntries(
  timeline: Timeline,
  summary: DaySummary,
  {warnings, rests}: PeriodEvaluation,
): DayEntry[] {
  const {segments, conditions} = timeline;
  const range = intersectPeriods(getEvaluationPeriod(summary.period), {
    startTime: timeline.dataStartTime,
    endTime: timeline.dataEndTime,
  });
  const outOfScopePeriods = findOutOfScopePeriods(segments, conditions, range);
  const ferryPeriods = findFerryPeriods(segments, conditions, range);
  const ferryTimes = findFerryTimes(conditions).filter(time => containsTime(summary.period, time));
  const excessPeriods = unitePeriods(
    warnings.flatMap(({rule, excessPeriod}) =>
      excessPeriod && DRIVING_RULES.includes(rule) ? [excessPeriod] : [],
    ),
  );

  return summary.segments
    .filter(segment => segment.source !== 'gap')
    .map(segment => {
      const isResting = segment.activity === 'break' || segment.activity === 'unknown';
      const rest = rests.find(({period}) => isResting && getOverlapMinutes(period, segment) > 0);
      const outOfScopeParts = clipPeriods(outOfScopePeriods, segment);
      const isInScopeDriving =
        segment.activity === 'driving' &&
        !outOfScopeParts.some(part => getDuration(part) === getDuration(segment));
      return {
        ...segment,
        rest: rest ?? null,
        isFerry:
          overlapsAny(ferryPeriods, segment) ||
          ferryTimes.some(time => containsTime(segment, time)),
        isOutOfScope: outOfScopeParts.length > 0,
        excessPeriods: isInScopeDriving ? clipPeriods(excessPeriods, segment) : [],
      };
    });
}

/**
 * A card that stays inserted gets one vehicle record per UTC day, so a local day also touches the
 * record of an adjacent day. That record is omitted if it adds neither driving nor a vehicle.
 */
function selectVehicleUses(vehicleUses: VehicleUse[], summary: DaySummary): VehicleUse[] {
  const drivingSegments = summary.segments.filter(segment => segment.activity === 'driving');
  function belongsToDay({firstUseSeconds, lastUseSeconds}: VehicleUse): boolean {
    const period = {
      startTime: convertSecondsToTime(firstUseSeconds),
      endTime: convertSecondsToTime(lastUseSeconds ?? firstUseSeconds),
    };
    return (
      lastUseSeconds === null ||
      containsTime(summary.period, (period.startTime + period.endTime) / 2) ||
      overlapsAny(drivingSegments, period)
    );
  }
  const ownUses = vehicleUses.filter(belongsToDay);
  return vehicleUses.filter(
    use => ownUses.includes(use) || !ownUses.some(own => own.registration === use.registration),
  );
}

export async function loadDay(
  database: SqlDatabase,
  {holderId, date, timeZone}: DayArguments,
): Promise<DayView> {
  const range = {firstDate: date, lastDate: date};
  const period = getRangePeriod(range, timeZone);
  const history = await loadHistory(database, holderId, period);
  const {timeline, places, events, recordCoverage} = history;
  const [summary] = summarizeDays(history, range, timeZone);
  const evaluation = evaluatePeriod(timeline, period);
  return {
    summary,
    entries: listEntries(timeline, summary, evaluation),
    warnings: evaluation.warnings,
    notices: evaluation.notices,
    dataEnd: containsTime(period, timeline.dataEndTime - 1)
      ? {time: timeline.dataEndTime, runningActivity: timeline.runningActivity}
      : null,
    vehicleUses: selectVehicleUses(history.vehicleUses, summary),
    places,
    countries: listCountries(places),
    events,
    hasVehicleCoverage: overlapsAny(recordCoverage.vehicles, period),
    hasPlaceCoverage: overlapsAny(recordCoverage.places, period),
  };
}
