import {paginateFlows, type Flow} from '../../src/reports/pdf/paginate';
import {layOutPages, renderHtml} from '../../src/reports/pdf/renderHtml';
import {REPORT_TYPES} from '../../src/reports/types';
import {buildTestReport, repeatLawfulDay} from './reportFixtures';

async function exportHtml(...args: Parameters<typeof buildTestReport>): Promise<string> {
  const {report, formatter} = await buildTestReport(...args);
  const pages = layOutPages(report, formatter) ?? [];
  return renderHtml({title: report.title, pages, createdTime: 0}, formatter);
}

function createFlow(name: string, rowCount: number): Flow {
  return {
    start: {html: `[${name}`, height: 10},
    createContinuedStart: () => ({html: `[${name}+`, height: 10}),
    rows: Array.from({length: rowCount}, () => ({html: '.', height: 10})),
    endHtml: ']',
  };
}

describe('report HTML', () => {
  it.each(REPORT_TYPES)('escapes card text and the label: %s', async type => {
    const markup = '<b>x</b>';
    const card = {
      identification: {surname: markup},
      vehicleUses: [{registration: markup, vin: markup}],
      events: [{vehicleRegistration: markup}],
    };
    const html = await exportHtml(type, card, {label: `a";b${markup}`});

    expect(html).toContain('a&quot;;b&lt;b&gt;x&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  it('gives each warning room for remarks, and ends with signature lines', async () => {
    const html = await exportHtml('warnings', {activities: [['driving', 300]]});

    expect(html).toMatch(
      /Driver’s remarks.*Driver: date and signature.*Operator: date and signature/,
    );
  });

  it('refuses a report with more pages than the limit', async () => {
    const {report, formatter} = await buildTestReport('daily', {activities: repeatLawfulDay(9)});
    const pageCount = layOutPages(report, formatter)?.length ?? 0;

    expect(layOutPages(report, formatter, pageCount)).toHaveLength(pageCount);
    expect(layOutPages(report, formatter, pageCount - 1)).toBeNull();
  });
});

describe('paginateFlows', () => {
  it('repeats the table header on each page', () => {
    expect(paginateFlows([createFlow('a', 12)], 100)).toEqual(['[a.........]', '[a+...]']);
  });

  it('leaves no single row on the last page', () => {
    expect(paginateFlows([createFlow('a', 10)], 100)).toEqual(['[a........]', '[a+..]']);
  });

  it('leaves no heading without rows at the bottom of a page', () => {
    expect(paginateFlows([createFlow('a', 8), createFlow('b', 3)], 100)).toEqual([
      '[a........]',
      '[b...]',
    ]);
  });
});
