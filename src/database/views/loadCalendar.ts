import {evaluatePeriod} from '../../rules/evaluatePeriod';
import {findWarnings} from '../../rules/findWarnings';
import {getLegalWeeks, selectLegalWeek} from '../../rules/getLegalWeeks';
import type {ClassifiedRest, LegalWeek, WeeklyRestKind} from '../../rules/restTypes';
import type {RuleWarning} from '../../rules/warningTypes';
import type {SqlDatabase} from '../../services/types';
import {isFortnightComplete} from '../../timeline/completeness';
import {getMonthRange, getRangePeriod, getWeekRange} from '../../timeline/localDates';
import {containsTime} from '../../timeline/time';
import {summarizeDays, sumTotals, type DaySummary, type Totals} from '../../timeline/totals';
import type {DateRange, History, LocalDate} from '../../timeline/types';
import {loadHistory} from '../loadHistory';

export interface CalendarArguments {
  holderId: string;
  /** Any date of the month or week. */
  date: LocalDate;
  timeZone: string;
}

export interface CalendarDay extends DaySummary {
  warningCount: number;
}

export interface CalendarPeriod {
  range: DateRange;
  days: CalendarDay[];
  totals: Totals;
}

export type WeeklyRest = ClassifiedRest & {weeklyKind: WeeklyRestKind};

export interface CalendarWeek extends CalendarPeriod {
  /** The UTC week that has the same dates as the local week. */
  legalWeek: LegalWeek;
  /** Whether the data is complete from the start of the previous legal week. */
  isFortnightComplete: boolean;
  weeklyRests: WeeklyRest[];
  warnings: RuleWarning[];
}

function summarizeRange(
  history: History,
  range: DateRange,
  timeZone: string,
  warnings: RuleWarning[],
): CalendarPeriod {
  const days = summarizeDays(history, range, timeZone).map(day => ({
    ...day,
    warningCount: warnings.filter(warning => containsTime(day.period, warning.occurrenceTime))
      .length,
  }));
  return {range, days, totals: sumTotals(days)};
}

export async function loadMonth(
  database: SqlDatabase,
  {holderId, date, timeZone}: CalendarArguments,
): Promise<CalendarPeriod> {
  const range = getMonthRange(date);
  const period = getRangePeriod(range, timeZone);
  const history = await loadHistory(database, holderId, period);
  return summarizeRange(history, range, timeZone, findWarnings(history.timeline, period));
}

export async function loadWeek(
  database: SqlDatabase,
  {holderId, date, timeZone}: CalendarArguments,
): Promise<CalendarWeek> {
  const range = getWeekRange(date);
  const period = getRangePeriod(range, timeZone);
  const history = await loadHistory(database, holderId, period);
  const {timeline} = history;
  const {warnings, rests} = evaluatePeriod(timeline, period);
  const legalWeek = selectLegalWeek(getLegalWeeks(timeline, period), period);
  return {
    ...summarizeRange(history, range, timeZone, warnings),
    legalWeek,
    isFortnightComplete: isFortnightComplete(history, legalWeek.period),
    weeklyRests: rests.filter((rest): rest is WeeklyRest => rest.weeklyKind !== null),
    warnings,
  };
}
