import type {Period, Timeline} from '../timeline/types';
import {buildActivityIndex, selectMonthIndex} from './activityIndex';
import type {ActivityIndex} from './activityIndex';
import {getEvaluationPeriod, listMonths} from './evaluationPeriod';

export interface MonthIndex {
  month: Period;
  index: ActivityIndex;
}

/** The months that can hold a verdict on `period`, each with the index of its range. */
export function buildMonthIndices(timeline: Timeline, period: Period): MonthIndex[] {
  const data = {startTime: timeline.dataStartTime, endTime: timeline.dataEndTime};
  const index = buildActivityIndex(timeline, getEvaluationPeriod(period));
  return listMonths(period, data).map(month => ({
    month,
    index: selectMonthIndex(timeline, index, month),
  }));
}
