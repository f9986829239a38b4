import {containsTime, getOverlapMinutes} from '../timeline/time';
import type {Period, Timeline} from '../timeline/types';
import {collectRests} from './classifiedRests';
import {collectWarnings} from './findWarnings';
import {buildMonthIndices} from './monthIndices';
import {collectNotices} from './notices';
import type {PeriodEvaluation} from './restTypes';

/**
 * The warnings and notices that occur in `period`, and the rests that overlap it. `timeline` must
 * include `getEvaluationPeriod(period)`.
 */
export function evaluatePeriod(timeline: Timeline, period: Period): PeriodEvaluation {
  const monthIndices = buildMonthIndices(timeline, period);
  const rests = collectRests(timeline, monthIndices);
  return {
    warnings: collectWarnings(monthIndices, period),
    notices: collectNotices(monthIndices, rests).filter(notice =>
      containsTime(period, notice.occurrenceTime),
    ),
    rests: rests.filter(rest => getOverlapMinutes(rest.period, period) > 0),
  };
}
