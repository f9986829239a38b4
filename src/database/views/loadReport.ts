import {cutRangeToData} from '../../reports/ranges';
import type {ReportSource} from '../../reports/types';
import type {SqlDatabase} from '../../services/types';
import {getRangePeriod} from '../../timeline/localDates';
import type {DateRange} from '../../timeline/types';
import {findCardHolder} from '../cardHolders';
import {loadHistory} from '../loadHistory';

export interface ReportArguments {
  holderId: string;
  range: DateRange;
  timeZone: string;
}

/** The source of every report type; null if the holder is deleted or has no day in `range`. */
export async function loadReport(
  database: SqlDatabase,
  {holderId, range: requestedRange, timeZone}: ReportArguments,
): Promise<ReportSource | null> {
  const holder = await findCardHolder(database, holderId);
  const range = holder && cutRangeToData(requestedRange, holder, timeZone);
  if (!range) {
    return null;
  }
  const period = getRangePeriod(range, timeZone);
  const history = await loadHistory(database, holderId, period);
  return {holder, requestedRange, range, period, history};
}
