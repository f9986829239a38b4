import {renameCardHolder} from '../../src/database/cardHolders';
import {loadReport} from '../../src/database/views/loadReport';
import type {Language} from '../../src/i18n/languages';
import {buildReport} from '../../src/reports/buildReport';
import {formatCell} from '../../src/reports/formatCell';
import type {Column, ReportSource, ReportType, Row} from '../../src/reports/types';
import type {DateRange} from '../../src/timeline/types';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {ActivityEntry, CardOptions} from '../support/cardBuilder/types';
import {createImportContext, importCard} from '../support/testDatabase';
import {createTestFormatter} from '../support/testFormatter';

const JUNE: DateRange = {firstDate: '2026-06-01', lastDate: '2026-06-30'};

/** 24 hours: 15 min of work, 8 h of driving around a break of 45 min, and 15 h of rest. */
const LAWFUL_DAY: ActivityEntry[] = [
  ['work', 15],
  ['driving', 240],
  ['break', 45],
  ['driving', 240],
  ['break', 900],
];

export function repeatLawfulDay(dayCount: number): ActivityEntry[] {
  return Array.from({length: dayCount}, () => LAWFUL_DAY).flat();
}

interface SourceOptions {
  range?: DateRange;
  timeZone?: string;
  label?: string;
}

/** Imports `files`, which are downloads of one card holder, and loads them for a report. */
export async function loadTestSource(
  files: Uint8Array[],
  {range = JUNE, timeZone = 'UTC', label = ''}: SourceOptions = {},
): Promise<ReportSource> {
  const context = await createImportContext();
  let holderId = '';
  for (const bytes of files) {
    ({holderId} = await importCard(context, bytes));
  }
  await renameCardHolder(context.database, {holderId, label});
  const source = await loadReport(context.database, {holderId, range, timeZone});
  if (!source) {
    throw new Error(`The card has no data from ${range.firstDate} to ${range.lastDate}`);
  }
  return source;
}

/** The card starts on Monday 15 June 2026 at 06:00 UTC, unless `card` says otherwise. */
export async function buildTestReport(
  type: ReportType,
  card: CardOptions,
  options: SourceOptions & {language?: Language} = {},
) {
  const bytes = buildCardFile({startTime: '2026-06-15T06:00:00Z', activities: LAWFUL_DAY, ...card});
  const source = await loadTestSource([bytes], options);
  const formatter = await createTestFormatter({
    language: options.language,
    timeZone: options.timeZone,
  });
  const report = buildReport(type, source, formatter);

  /** Each row's texts by column label, with plain spaces. */
  function readRows(columns: Column[], rows: Row[]): Record<string, string>[] {
    return rows.map(({cells, notes = []}) => {
      const entries = cells.map((cell, index) => [
        columns[index].label,
        formatCell(cell, formatter),
      ]);
      return Object.fromEntries(
        [...entries, ['Notes', notes.join(' ')]].map(([label, text]) => [
          label,
          text.replace(/\s/g, ' '),
        ]),
      );
    });
  }

  const {columns, sections, overview} = report;
  return {
    report,
    source,
    formatter,
    rows: readRows(
      columns,
      sections.flatMap(section => section.rows),
    ),
    overviewRows: readRows(overview.columns, [
      ...overview.rows,
      ...(overview.totalRow ? [overview.totalRow] : []),
    ]),
    notesText: [...report.notes, ...sections.flatMap(section => section.notes ?? [])]
      .map(note => note.text.replace(/\s/g, ' '))
      .join('\n'),
  };
}
