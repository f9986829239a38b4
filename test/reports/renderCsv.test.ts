import Papa from 'papaparse';
import {LANGUAGES} from '../../src/i18n/languages';
import {createCsvTables, renderCsv} from '../../src/reports/renderCsv';
import {REPORT_TYPES} from '../../src/reports/types';
import {buildTestReport} from './reportFixtures';

async function exportCsv(...args: Parameters<typeof buildTestReport>) {
  const {report, formatter} = await buildTestReport(...args);
  const text = renderCsv([createCsvTables(report, formatter)], formatter);
  const delimiter = formatter.languageTag === 'en' ? ',' : ';';
  return {text, rows: Papa.parse<string[]>(text, {delimiter}).data, formatter};
}

describe('CSV export', () => {
  it('starts with a byte order mark', async () => {
    const {text} = await exportCsv('weekly', {});

    expect(text.startsWith('\ufeffCard holder,Card number,Date,')).toBe(true);
  });

  it('gives each duration as h:mm and as decimal hours', async () => {
    const {text} = await exportCsv('timesheet', {});

    expect(text).toContain('2026-06-15 06:00,2026-06-15 15:00,8:15,8.25,');
  });

  it.each(LANGUAGES.filter(language => language !== 'en'))(
    'uses a semicolon and a decimal comma in %s',
    async language => {
      const {text} = await exportCsv('timesheet', {}, {language});

      expect(text).toContain(';8:15;8,25;');
    },
  );

  it('ends with the disclaimer after an empty row', async () => {
    const {rows, formatter} = await exportCsv('daily', {});

    expect(rows.slice(-2)).toEqual([[''], [formatter.t('disclaimer.short')]]);
  });

  it.each(REPORT_TYPES)('has as many fields in each row as in its header: %s', async type => {
    const card = {
      activities: [['driving', 300] as const],
      vehicleUses: [{}],
      places: [{}],
      events: [{}],
    };
    const {report, formatter} = await buildTestReport(type, card);

    for (const {header, rows} of createCsvTables(report, formatter)) {
      expect(rows.map(row => row.length)).toEqual(rows.map(() => header.length));
    }
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('disarms the label %j', async label => {
    const {rows} = await exportCsv('weekly', {}, {label});

    expect(rows[1][0]).toBe(`'${label} (Marta Costa)`);
  });

  it('disarms a formula in card text', async () => {
    const {rows} = await exportCsv('vehicles', {vehicleUses: [{registration: '=1+1'}]});

    expect(rows[1][2]).toBe("'=1+1");
  });

  it('keeps a name with a quote and a separator in one field', async () => {
    const {rows} = await exportCsv('weekly', {identification: {surname: 'a";b'}}, {language: 'de'});

    expect(rows[1][0]).toBe('Marta a";b');
  });
});
