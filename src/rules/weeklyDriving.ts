/** Art. 6(2) and 6(3): 56 h of driving in a UTC week, and 90 h in two consecutive weeks. */
import {getUtcWeekStart, MINUTES_PER_WEEK} from '../timeline/time';
import type {EpochMinute, Period} from '../timeline/types';
import type {ActivityIndex} from './activityIndex';
import {MAX_FORTNIGHT_DRIVING_MINUTES, MAX_WEEKLY_DRIVING_MINUTES} from './limits';
import {isInside} from './periods';
import {findExcessPeriod, sumMinutes} from './segmentSums';
import type {LegalWeek} from './restTypes';
import type {WarningDraft} from './warningDraft';

/** The Mondays of the UTC weeks that overlap `period`. */
export function listWeekStarts({startTime, endTime}: Period): EpochMinute[] {
  const weekStartTimes: EpochMinute[] = [];
  for (let time = getUtcWeekStart(startTime); time < endTime; time += MINUTES_PER_WEEK) {
    weekStartTimes.push(time);
  }
  return weekStartTimes;
}

function getFortnight(week: Period): Period {
  return {startTime: week.startTime - MINUTES_PER_WEEK, endTime: week.endTime};
}

export function measureWeek(index: ActivityIndex, startTime: EpochMinute): LegalWeek {
  const period = {startTime, endTime: startTime + MINUTES_PER_WEEK};
  return {
    period,
    drivingMinutes: sumMinutes(index.driving, period),
    fortnightDrivingMinutes: sumMinutes(index.driving, getFortnight(period)),
  };
}

function measureExcess(
  index: ActivityIndex,
  period: Period,
  limitMinutes: number,
  actualMinutes: number,
): Omit<WarningDraft, 'rule'> {
  return {
    period,
    excessPeriod: findExcessPeriod(index.driving, period, limitMinutes, actualMinutes),
    actualMinutes,
    limitMinutes,
    isProvisional: !isInside(period, index.range),
  };
}

/** Reports at least the weeks and fortnights that overlap `period`. */
export function checkWeeklyDriving(index: ActivityIndex, period: Period): WarningDraft[] {
  const drafts: WarningDraft[] = [];
  const endTime = Math.min(period.endTime, index.range.endTime) + MINUTES_PER_WEEK;
  for (const startTime of listWeekStarts({startTime: period.startTime, endTime})) {
    const week = measureWeek(index, startTime);
    const {drivingMinutes, fortnightDrivingMinutes} = week;
    if (drivingMinutes > MAX_WEEKLY_DRIVING_MINUTES) {
      drafts.push({
        rule: 'weeklyDriving',
        ...measureExcess(index, week.period, MAX_WEEKLY_DRIVING_MINUTES, drivingMinutes),
      });
    }
    if (fortnightDrivingMinutes > MAX_FORTNIGHT_DRIVING_MINUTES) {
      const fortnight = getFortnight(week.period);
      drafts.push({
        rule: 'fortnightDriving',
        ...measureExcess(index, fortnight, MAX_FORTNIGHT_DRIVING_MINUTES, fortnightDrivingMinutes),
        firstWeekMinutes: fortnightDrivingMinutes - drivingMinutes,
        secondWeekMinutes: drivingMinutes,
      });
    }
  }
  return drafts;
}
