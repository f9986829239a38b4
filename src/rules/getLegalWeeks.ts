import {MINUTES_PER_WEEK} from '../timeline/time';
import type {Period, Timeline} from '../timeline/types';
import {buildActivityIndex, selectMonthIndex} from './activityIndex';
import {getEvaluationPeriod, getUtcMonth} from './evaluationPeriod';
import type {LegalWeek} from './types';
import {listWeekStarts, measureWeek} from './weeklyDriving';

/** The UTC weeks that overlap `period`. `timeline` must include `getEvaluationPeriod(period)`. */
export function getLegalWeeks(timeline: Timeline, period: Period): LegalWeek[] {
  const index = buildActivityIndex(timeline, getEvaluationPeriod(period));
  return listWeekStarts(period).map(startTime => {
    const month = getUtcMonth(startTime + MINUTES_PER_WEEK - 1);
    return measureWeek(selectMonthIndex(timeline, index, month), startTime);
  });
}
