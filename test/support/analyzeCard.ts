import type {DriverCard} from '../../src/card/types';
import {findWarnings} from '../../src/rules/findWarnings';
import {getComplianceStatus} from '../../src/rules/getComplianceStatus';
import {buildTimeline, getCoveredPeriod} from '../../src/timeline/buildTimeline';

/** The timeline, the warnings and the status of a whole card, without a database. */
export function analyzeCard({days, conditions}: Pick<DriverCard, 'days' | 'conditions'>) {
  const period = getCoveredPeriod(days) ?? {startTime: 0, endTime: 0};
  const timeline = buildTimeline(
    days.map(day => ({...day, cardRank: 0})),
    conditions,
    {
      dataStartTime: period.startTime,
      dataEndTime: period.endTime,
      completeSinceTime: period.startTime,
    },
  );
  return {warnings: findWarnings(timeline, period), status: getComplianceStatus(timeline)};
}
