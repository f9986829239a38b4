/** Art. 7: a break of 45 minutes, or 15 and then 30, after at most 4 h 30 min of driving. */
import {clipPeriods, findFirstIndexEndingAfter, getDuration} from '../timeline/time';
import type {EpochMinute, Period, Segment} from '../timeline/types';
import type {ActivityIndex} from './activityIndex';
import {
  FIRST_BREAK_PART_MINUTES,
  FULL_BREAK_MINUTES,
  MAX_CONTINUOUS_DRIVING_MINUTES,
  SECOND_BREAK_PART_MINUTES,
} from './limits';
import {copyPeriod} from './periods';
import {findExcessPeriod} from './segmentSums';
import type {WarningDraft} from './warningDraft';

/** From the first to the last driving minute between two full breaks. */
export interface DrivingPeriod extends Period {
  drivingMinutes: number;
  /** The longest break before `endTime`. */
  longestBreakMinutes: number;
  /** It can follow `endTime`. */
  firstBreakPart: Period | null;
  /** The break that ended the period; null if the range ends first. */
  fullBreak: Period | null;
}

/** Availability is a break only beside a second driver. */
export function isBreakSegment({activity, isCrew, slot}: Segment): boolean {
  return (
    activity === 'break' ||
    activity === 'unknown' ||
    (activity === 'availability' && isCrew && slot === 'coDriver')
  );
}

export function getRequiredBreakMinutes(firstBreakPart: Period | null): number {
  return firstBreakPart ? SECOND_BREAK_PART_MINUTES : FULL_BREAK_MINUTES;
}

/** The end of the last rest of 45 minutes before `time`, where no earlier driving counts. */
function findScanStartTime({restRuns, range}: ActivityIndex, time: EpochMinute): EpochMinute {
  let runIndex = findFirstIndexEndingAfter(restRuns, time) - 1;
  while (runIndex >= 0 && getDuration(restRuns[runIndex]) < FULL_BREAK_MINUTES) {
    runIndex -= 1;
  }
  return runIndex < 0 ? range.startTime : Math.max(range.startTime, restRuns[runIndex].endTime);
}

/** The driving periods that, with their breaks, overlap `period`, and the one after them. */
export function findDrivingPeriods(index: ActivityIndex, period: Period): DrivingPeriod[] {
  const segments = clipPeriods(index.segments, {
    startTime: findScanStartTime(index, period.startTime),
    endTime: index.range.endTime,
  });
  const drivingPeriods: DrivingPeriod[] = [];
  let current: DrivingPeriod | null = null;
  let longestBreakMinutes = 0;
  for (let segmentIndex = 0; segmentIndex < segments.length; segmentIndex++) {
    const segment = segments[segmentIndex];
    const {startTime, endTime} = segment;
    if (segment.activity === 'driving') {
      if (current === null) {
        current = {
          startTime,
          endTime,
          drivingMinutes: 0,
          longestBreakMinutes: 0,
          firstBreakPart: null,
          fullBreak: null,
        };
        drivingPeriods.push(current);
        longestBreakMinutes = 0;
      }
      current.longestBreakMinutes = longestBreakMinutes;
      current.endTime = endTime;
      current.drivingMinutes += endTime - startTime;
    } else if (current !== null && isBreakSegment(segment)) {
      while (segmentIndex + 1 < segments.length && isBreakSegment(segments[segmentIndex + 1])) {
        segmentIndex += 1;
      }
      const breakMinutes = segments[segmentIndex].endTime - startTime;
      if (breakMinutes > longestBreakMinutes) {
        longestBreakMinutes = breakMinutes;
      }
      if (breakMinutes < FIRST_BREAK_PART_MINUTES) {
        continue;
      }
      const breakRun = {startTime, endTime: startTime + breakMinutes};
      if (breakMinutes >= getRequiredBreakMinutes(current.firstBreakPart)) {
        current.fullBreak = breakRun;
        if (current.startTime >= period.endTime) {
          break;
        }
        current = null;
      } else {
        current.firstBreakPart ??= breakRun;
      }
    }
  }
  return drivingPeriods;
}

/** Reports at least the driving periods that overlap `period`. */
export function checkContinuousDriving(index: ActivityIndex, period: Period): WarningDraft[] {
  const limitMinutes = MAX_CONTINUOUS_DRIVING_MINUTES;
  return findDrivingPeriods(index, period)
    .filter(({drivingMinutes}) => drivingMinutes > limitMinutes)
    .map(drivingPeriod => {
      const {drivingMinutes, endTime, firstBreakPart} = drivingPeriod;
      return {
        rule: 'continuousDriving',
        period: copyPeriod(drivingPeriod),
        excessPeriod: findExcessPeriod(index.driving, drivingPeriod, limitMinutes, drivingMinutes),
        actualMinutes: drivingMinutes,
        limitMinutes,
        isProvisional: drivingPeriod.fullBreak === null,
        longestBreakMinutes: drivingPeriod.longestBreakMinutes,
        firstBreakPart:
          firstBreakPart && firstBreakPart.startTime < endTime ? firstBreakPart : null,
      };
    });
}
