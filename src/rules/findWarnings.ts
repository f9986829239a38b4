import {containsTime} from '../timeline/time';
import type {Period, Timeline} from '../timeline/types';
import {checkRules} from './checkRules';
import {buildMonthIndices} from './monthIndices';
import type {MonthIndex} from './monthIndices';
import type {RuleWarning} from './warningTypes';
import {compareWarnings, completeWarning} from './warningDraft';

/** Takes each warning from the month that holds the last recorded minute of its period. */
export function collectWarnings(monthIndices: MonthIndex[], period: Period): RuleWarning[] {
  return monthIndices
    .flatMap(({month, index}) =>
      checkRules(index, month)
        .filter(draft =>
          containsTime(month, Math.min(draft.period.endTime, index.range.endTime) - 1),
        )
        .map(draft => completeWarning(draft, index)),
    )
    .filter(warning => containsTime(period, warning.occurrenceTime))
    .sort(compareWarnings);
}

/**
 * The warnings whose `occurrenceTime` lies in `period`, in time order. `timeline` must include
 * `getEvaluationPeriod(period)`.
 */
export function findWarnings(timeline: Timeline, period: Period): RuleWarning[] {
  return collectWarnings(buildMonthIndices(timeline, period), period);
}
