/** Art. 8(6): a weekly rest starts within six 24-hour periods of the previous one. */
import {MAX_WEEKLY_REST_INTERVAL_MINUTES, REDUCED_WEEKLY_REST_MINUTES} from './limits';
import {dependsOnPadding} from './restHistory';
import type {RestHistory} from './restHistory';
import type {WarningDraft} from './warningDraft';

export function checkWeeklyRestLate({index, weeklyRests}: RestHistory): WarningDraft[] {
  const drafts: WarningDraft[] = [];
  for (let restIndex = 1; restIndex < weeklyRests.length; restIndex++) {
    const previous = weeklyRests[restIndex - 1];
    const next = weeklyRests[restIndex];
    const dueTime = previous.endTime + MAX_WEEKLY_REST_INTERVAL_MINUTES;
    if (next.startTime > dueTime) {
      drafts.push({
        rule: 'weeklyRestLate',
        period: {startTime: previous.endTime, endTime: next.startTime},
        excessPeriod: {startTime: dueTime, endTime: next.startTime},
        actualMinutes: next.startTime - previous.endTime,
        limitMinutes: MAX_WEEKLY_REST_INTERVAL_MINUTES,
        isProvisional: [previous, next].some(rest =>
          dependsOnPadding(rest, REDUCED_WEEKLY_REST_MINUTES, index.range),
        ),
        dueTime,
      });
    }
  }
  return drafts;
}
