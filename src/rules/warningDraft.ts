import type {ActivityIndex} from './activityIndex';
import {MAX_OCCURRENCE_LEAD_MINUTES} from './evaluationPeriod';
import {intersectPeriods} from './periods';
import {sumMinutes} from './segmentSums';
import {getSeriousness} from './seriousness';
import type {RuleName, RuleWarning, WarningBase, WarningDetails} from './warningTypes';

type MeasuredFields =
  'period' | 'excessPeriod' | 'actualMinutes' | 'limitMinutes' | 'isProvisional';

/** What a rule reports. The fields that are derived alike for all rules are added later. */
export type WarningDraft = Pick<WarningBase, MeasuredFields> & WarningDetails;

const ARTICLE_BY_RULE: Record<RuleName, string> = {
  continuousDriving: '7',
  dailyDriving: '6(1)',
  weeklyDriving: '6(2)',
  fortnightDriving: '6(3)',
  dailyRest: '8(2)',
  weeklyRestLate: '8(6)',
  weeklyRestShort: '8(6)',
  weeklyRestCompensation: '8(6b)',
};

function getArticle(draft: WarningDraft): string {
  if (draft.rule === 'dailyRest' && draft.cause === 'noReductionLeft') {
    return '8(4)';
  }
  return draft.rule === 'dailyRest' && draft.isCrew ? '8(5)' : ARTICLE_BY_RULE[draft.rule];
}

export function getWarningId(draft: WarningDraft): string {
  return `${draft.rule}-${draft.period.startTime}`;
}

export function completeWarning(draft: WarningDraft, index: ActivityIndex): RuleWarning {
  const {range} = index;
  const recordedPeriod = intersectPeriods(draft.period, range);
  const excessPeriod = draft.excessPeriod && intersectPeriods(draft.excessPeriod, range);
  const lastTime = Math.min(draft.period.endTime, range.endTime) - 1;
  const earliestTime = lastTime + 1 - MAX_OCCURRENCE_LEAD_MINUTES;
  const firstExcessTime = Math.min(excessPeriod?.startTime ?? lastTime, lastTime);
  return {
    ...draft,
    id: getWarningId(draft),
    occurrenceTime: Math.max(firstExcessTime, earliestTime),
    excessPeriod: excessPeriod && excessPeriod.startTime <= lastTime ? excessPeriod : null,
    seriousness: getSeriousness(draft.rule, draft.actualMinutes, draft.limitMinutes),
    article: getArticle(draft),
    unknownMinutes: sumMinutes(index.unknown, recordedPeriod),
  };
}

export function compareWarnings(first: RuleWarning, second: RuleWarning): number {
  return first.occurrenceTime - second.occurrenceTime || (first.id < second.id ? -1 : 1);
}
