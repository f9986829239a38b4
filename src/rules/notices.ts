/** Finds the required breaks and rests that would be too short without unknown time. */
import {clipPeriods, containsTime, getDuration, MINUTES_PER_WEEK} from '../timeline/time';
import type {Period} from '../timeline/types';
import type {ActivityIndex} from './activityIndex';
import {findDrivingPeriods, getRequiredBreakMinutes} from './continuousDriving';
import type {DrivingPeriod} from './continuousDriving';
import {
  FIRST_BREAK_PART_MINUTES,
  FULL_BREAK_MINUTES,
  MAX_CONTINUOUS_DRIVING_MINUTES,
  REDUCED_DAILY_REST_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
  SPLIT_REST_FIRST_PART_MINUTES,
} from './limits';
import type {MonthIndex} from './monthIndices';
import {copyPeriod, intersectPeriods, sumDurations} from './periods';
import type {ClassifiedRest} from './restTypes';
import type {NoticeKind, RuleNotice} from './warningTypes';

/** Only the start of a longer rest is examined, since its end can lie outside the loaded part. */
const MAX_NOTICE_MINUTES = 4 * MINUTES_PER_WEEK;

/** The notice for `period`, unless `requiredMinutes` of `countedPart` are recorded in one piece. */
function findNotice(
  index: ActivityIndex,
  kind: NoticeKind,
  period: Period,
  requiredMinutes: number,
  countedPart: Period = period,
): RuleNotice | null {
  let recordedStartTime = countedPart.startTime;
  for (const segment of clipPeriods(index.unknown.segments, countedPart)) {
    if (segment.startTime - recordedStartTime >= requiredMinutes) {
      return null;
    }
    recordedStartTime = segment.endTime;
  }
  const unknownSegments = clipPeriods(index.unknown.segments, period);
  if (unknownSegments.length === 0 || countedPart.endTime - recordedStartTime >= requiredMinutes) {
    return null;
  }
  return {
    id: `${kind}-${period.startTime}`,
    kind,
    period: copyPeriod(period),
    occurrenceTime: unknownSegments[0].startTime,
    unknownMinutes: sumDurations(unknownSegments),
  };
}

function findRestNotice(index: ActivityIndex, rest: ClassifiedRest): RuleNotice | null {
  const {window, dailyKind, weeklyKind, firstPart} = rest;
  if (window === null) {
    return null;
  }
  const {startTime} = rest.period;
  const period = intersectPeriods(rest.period, {
    startTime,
    endTime: startTime + MAX_NOTICE_MINUTES,
  });
  const weeklyMinutes =
    weeklyKind === 'regular' ? REGULAR_WEEKLY_REST_MINUTES : REDUCED_WEEKLY_REST_MINUTES;
  const weeklyNotice =
    weeklyKind && !rest.isAdditional
      ? findNotice(index, 'weeklyRest', period, weeklyMinutes)
      : null;
  if (weeklyNotice || dailyKind === 'insufficient') {
    return weeklyNotice;
  }
  const dailyMinutes =
    dailyKind === 'regular' ? REGULAR_DAILY_REST_MINUTES : REDUCED_DAILY_REST_MINUTES;
  return (
    findNotice(index, 'dailyRest', period, dailyMinutes, intersectPeriods(period, window)) ??
    (firstPart && findNotice(index, 'dailyRest', firstPart, SPLIT_REST_FIRST_PART_MINUTES))
  );
}

/** A break is required if the driving on both sides of it would together be over the limit. */
function findBreakNotice(
  index: ActivityIndex,
  {drivingMinutes, fullBreak, firstBreakPart}: DrivingPeriod,
  nextDrivingMinutes: number,
): RuleNotice | null {
  if (
    fullBreak === null ||
    getDuration(fullBreak) >= REDUCED_DAILY_REST_MINUTES ||
    drivingMinutes + nextDrivingMinutes <= MAX_CONTINUOUS_DRIVING_MINUTES
  ) {
    return null;
  }
  const isSplit = firstBreakPart !== null && getDuration(fullBreak) < FULL_BREAK_MINUTES;
  return (
    findNotice(index, 'break', fullBreak, getRequiredBreakMinutes(firstBreakPart)) ??
    (isSplit ? findNotice(index, 'break', firstBreakPart, FIRST_BREAK_PART_MINUTES) : null)
  );
}

/** The notices that occur in the months, in time order. `rests` are those of the same months. */
export function collectNotices(monthIndices: MonthIndex[], rests: ClassifiedRest[]): RuleNotice[] {
  const breakNotices = monthIndices.flatMap(({month, index}) =>
    findDrivingPeriods(index, month)
      .map((period, periodIndex, periods) =>
        findBreakNotice(index, period, periods[periodIndex + 1]?.drivingMinutes ?? 0),
      )
      .filter(notice => notice !== null && containsTime(month, notice.occurrenceTime)),
  );
  const restNotices = rests.map(rest => {
    const {index} =
      monthIndices.find(({month}) => month.endTime > rest.period.startTime) ?? monthIndices[0];
    return findRestNotice(index, rest);
  });
  return breakNotices
    .concat(restNotices)
    .filter(notice => notice !== null)
    .sort((a, b) => a.occurrenceTime - b.occurrenceTime);
}
