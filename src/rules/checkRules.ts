import type {Period} from '../timeline/types';
import type {ActivityIndex} from './activityIndex';
import {checkContinuousDriving} from './continuousDriving';
import {checkDailyDriving} from './dailyDriving';
import {checkDailyRest} from './dailyRest';
import {buildPaddedHistory} from './restHistory';
import type {WarningDraft} from './warningDraft';
import {checkWeeklyDriving} from './weeklyDriving';
import {checkWeeklyRestCompensation} from './weeklyRestCompensation';
import {checkWeeklyRestLate} from './weeklyRestLate';
import {checkWeeklyRestShort} from './weeklyRestShort';

/** Runs every rule on the range of `index`. Warnings outside `period` may be left out. */
export function checkRules(index: ActivityIndex, period: Period): WarningDraft[] {
  const history = buildPaddedHistory(index);
  return [
    checkContinuousDriving(index, period),
    checkDailyDriving(history),
    checkWeeklyDriving(index, period),
    checkDailyRest(history),
    checkWeeklyRestLate(history),
    checkWeeklyRestShort(history),
    checkWeeklyRestCompensation(history),
  ].flat();
}
