import type {Activity} from '../../card/types';
import {findWarnings} from '../../rules/findWarnings';
import {getComplianceStatus} from '../../rules/getComplianceStatus';
import type {ComplianceStatus} from '../../rules/statusTypes';
import type {RuleWarning} from '../../rules/warningTypes';
import type {SqlDatabase} from '../../services/types';
import {findLostPeriods} from '../../timeline/completeness';
import {addDays, getPeriodRange, getRangePeriod} from '../../timeline/localDates';
import {containsTime} from '../../timeline/time';
import {summarizeDays} from '../../timeline/totals';
import type {LocalDate, Period} from '../../timeline/types';
import {findCardHolder} from '../cardHolders';
import {loadHistory} from '../loadHistory';

const RECENT_DAY_COUNT = 7;
const WARNING_DAY_COUNT = 28;

export interface DashboardArguments {
  holderId: string;
  timeZone: string;
}

export interface RecentDay {
  date: LocalDate;
  drivingMinutes: number;
  hasData: boolean;
  hasWarning: boolean;
}

export interface Dashboard {
  status: ComplianceStatus;
  runningActivity: Activity | null;
  /** The 7 local days up to that of the data end, oldest first. */
  recentDays: RecentDay[];
  /** The warnings of the 28 local days up to that of the data end, newest first. */
  recentWarnings: RuleWarning[];
  /** The days among those 28 that the imported files lack. */
  lostPeriods: Period[];
}

/** The state at the holder's data end; null for a holder who has no days or has been deleted. */
export async function loadDashboard(
  database: SqlDatabase,
  {holderId, timeZone}: DashboardArguments,
): Promise<Dashboard | null> {
  const holder = await findCardHolder(database, holderId);
  if (!holder?.dataPeriod) {
    return null;
  }
  const {lastDate} = getPeriodRange(holder.dataPeriod, timeZone);
  const period = getRangePeriod(
    {firstDate: addDays(lastDate, 1 - WARNING_DAY_COUNT), lastDate},
    timeZone,
  );
  const history = await loadHistory(database, holderId, period);
  const warnings = findWarnings(history.timeline, period);
  const recentRange = {firstDate: addDays(lastDate, 1 - RECENT_DAY_COUNT), lastDate};
  return {
    status: getComplianceStatus(history.timeline),
    runningActivity: history.timeline.runningActivity,
    recentDays: summarizeDays(history, recentRange, timeZone).map(day => ({
      date: day.date,
      drivingMinutes: day.totals.minutes.driving,
      hasData: day.hasData,
      hasWarning: warnings.some(warning => containsTime(day.period, warning.occurrenceTime)),
    })),
    recentWarnings: warnings.reverse(),
    lostPeriods: findLostPeriods(history, period),
  };
}
