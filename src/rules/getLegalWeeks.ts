import {MINUTES_PER_WEEK} from '../timeline/time';
import {getOverlapMinutes} from '../timeline/time';
import type {Period, Timeline} from '../timeline/types';
import {buildActivityIndex, selectMonthIndex} from './activityIndex';
import {getEvaluationPeriod, getUtcMonth} from './evaluationPeriod';
import type {LegalWeek} from './restTypes';
import {listWeekStarts, measureWeek} from './weeklyDriving';

/** The UTC weeks that overlap `period`. `timeline` must include `getEvaluationPeriod(period)`. */
export function getLegalWeeks(timeline: Timeline, period: Period): LegalWeek[] {
  const index = buildActivityIndex(timeline, getEvaluationPeriod(period));
  return listWeekStarts(period).map(startTime => {
    const month = getUtcMonth(startTime + MINUTES_PER_WEEK - 1);
    return measureWeek(selectMonthIndex(timeline, index, month), startTime);
  });
}

/** The one of `legalWeeks`, which must not be empty, that has most in common with a local week. */
export function selectLegalWeek(legalWeeks: LegalWeek[], localWeek: Period): LegalWeek {
  return legalWeeks.reduce((best, week) =>
    getOverlapMinutes(week.period, localWeek) > getOverlapMinutes(best.period, localWeek)
      ? week
      : best,
  );
}
