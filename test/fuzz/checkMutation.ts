import assert from 'node:assert';
import {deleteAllCardHolders, findCardHolder} from '../../src/database/cardHolders';
import {loadDashboard} from '../../src/database/views/loadDashboard';
import {loadReport} from '../../src/database/views/loadReport';
import type {Formatter} from '../../src/i18n/formatter';
import {buildReport} from '../../src/reports/buildReport';
import {layOutPages} from '../../src/reports/pdf/renderHtml';
import {createCsvTables, renderCsv} from '../../src/reports/renderCsv';
import {REPORT_TYPES} from '../../src/reports/types';
import {addDays, getPeriodRange} from '../../src/timeline/localDates';
import {convertMillisecondsToTime, getDuration, MINUTES_PER_DAY} from '../../src/timeline/time';
import type {Period} from '../../src/timeline/types';
import {importCardFile, type ImportContext} from '../../src/transfer/importCardFile';
import {BASE_END_MILLISECONDS, createMutatedCard} from './mutateCard';

const YEAR_MINUTES = 366 * MINUTES_PER_DAY;
const REPORT_DAY_COUNT = 28;

function assertPlausiblePeriod(period: Period): void {
  assert(getDuration(period) < 12 * YEAR_MINUTES, 'The data spans decades');
  const leadMinutes = period.endTime - convertMillisecondsToTime(BASE_END_MILLISECONDS);
  assert(leadMinutes <= YEAR_MINUTES + MINUTES_PER_DAY, 'A corrupt date became the newest data');
}

/** Runs one mutated card through import, rules and a report. It throws on any fault. */
export async function checkMutation(
  context: ImportContext,
  formatter: Formatter,
  seed: number,
): Promise<string> {
  const {database} = context;
  const {timeZone} = formatter;
  await deleteAllCardHolders(database);

  const result = await importCardFile(context, 'card.ddd', createMutatedCard(seed));
  if (!('summary' in result)) {
    assert('error' in result && result.error.code !== 'databaseFailure', 'The import threw');
    return result.status;
  }
  const {holderId} = result.summary;
  const dataPeriod = (await findCardHolder(database, holderId))?.dataPeriod;
  await loadDashboard(database, {holderId, timeZone});
  if (!dataPeriod) {
    return result.status;
  }
  assertPlausiblePeriod(dataPeriod);

  const {lastDate} = getPeriodRange(dataPeriod, timeZone);
  const range = {firstDate: addDays(lastDate, -REPORT_DAY_COUNT), lastDate};
  const source = await loadReport(database, {holderId, range, timeZone});
  if (source) {
    const report = buildReport(REPORT_TYPES[seed % REPORT_TYPES.length], source, formatter);
    const text =
      layOutPages(report, formatter)!.join('') +
      renderCsv([createCsvTables(report, formatter)], formatter);
    assert.doesNotMatch(text, /NaN|undefined|Invalid date/, 'The report has an invalid value');
  }
  return result.status;
}
