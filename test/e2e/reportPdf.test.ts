/** Prints each report in Chromium, the engine of Android's PDF renderer, and reads the PDF back. */
import type {Browser, Page} from 'playwright-core';
import {generateDownloads} from '../../dev/samples/generateDownloads';
import {launchChromium} from '../../scripts/preview/previewBrowser';
import {createFormatter, type Formatter} from '../../src/i18n/formatter';
import {createI18n} from '../../src/i18n/i18n';
import {buildReport} from '../../src/reports/buildReport';
import {layOutPages, renderHtml} from '../../src/reports/pdf/renderHtml';
import {REPORT_TYPES, type ReportSource, type ReportType} from '../../src/reports/types';
import {createTestFormatter} from '../support/testFormatter';
import {loadTestSource} from '../reports/reportFixtures';
import {createPdfReader} from './pdfReader';

const TIME_ZONE = 'Europe/Warsaw';
/** It holds a clock change. */
const RANGE = {firstDate: '2026-03-04', lastDate: '2026-05-10'};
const LONG_LABEL =
  'Wolfeschlegelsteinhausenbergerdorff-Brzęczyszczykiewicz WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW';

let browser: Browser;
let page: Page;
let readPageTexts: (pdf: Buffer) => Promise<string[]>;
let source: ReportSource;

beforeAll(async () => {
  const endMilliseconds = Date.parse('2026-05-08T12:00:00Z');
  const downloads = generateDownloads({seed: 1, endMilliseconds, dayCount: 90});
  source = await loadTestSource(downloads, {range: RANGE, timeZone: TIME_ZONE});
  browser = await launchChromium();
  page = await browser.newPage();
  readPageTexts = await createPdfReader(browser);
});

afterAll(() => browser.close());

/** Opens the report and returns the number of pages that its layout has. */
async function openReport(type: ReportType, formatter: Formatter, label: string | null = null) {
  const report = buildReport(type, {...source, holder: {...source.holder, label}}, formatter);
  const pages = layOutPages(report, formatter) ?? [];
  const createdTime = source.period.endTime;
  await page.setContent(renderHtml({title: report.title, pages, createdTime}, formatter));
  return pages.length;
}

/** Describes each page whose content reaches its footer, and each element that is too wide. */
function findOverflows(): Promise<string[]> {
  return page.evaluate(`[...document.querySelectorAll('.page')].flatMap((section, index) => {
    const getBox = selector => section.querySelector(selector).getBoundingClientRect();
    const overlap = getBox('main').bottom - getBox('footer').top;
    const wideElements = [...section.querySelectorAll('header, main, footer, td, th, p')]
      .filter(element => element.scrollWidth > element.clientWidth);
    return [
      ...(overlap > 0 ? [overlap + ' px too tall'] : []),
      ...wideElements.map(element => 'too wide: ' + element.textContent.slice(0, 40)),
    ].map(problem => 'page ' + (index + 1) + ': ' + problem);
  })`);
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** English with each word half as long again, on the 12-hour clock. */
async function createLongTextFormatter(): Promise<Formatter> {
  const i18n = await createI18n('en');
  const {formats, ...texts} = i18n.getResourceBundle('en', 'translation');
  const longTexts = JSON.parse(JSON.stringify(texts), (_key, value) =>
    typeof value === 'string'
      ? value.replace(
          /\{\{\w+\}\}|(\w+)/g,
          (match, word = '') => match + word.slice(word.length / 2),
        )
      : value,
  );
  i18n.removeResourceBundle('en', 'translation');
  i18n.addResourceBundle('en', 'translation', {...longTexts, formats});
  return createFormatter({
    t: i18n.t,
    languageTag: 'en',
    timeZone: TIME_ZONE,
    uses24HourClock: false,
  });
}

describe.each(REPORT_TYPES)('the %s report', type => {
  it.each(['en', 'de', 'pl'] as const)('prints complete, numbered pages in %s', async language => {
    const formatter = await createTestFormatter({language, timeZone: TIME_ZONE});
    const pageCount = await openReport(type, formatter);

    const pageTexts = await readPageTexts(await page.pdf({format: 'A4'}));

    expect(pageTexts).toHaveLength(pageCount);
    for (const [index, pageText] of pageTexts.entries()) {
      const expectedTexts = [
        formatter.t('disclaimer.short'),
        formatter.t('reports.pdf.page', {number: index + 1, total: pageCount}),
        formatter.formatDateRange(source.range),
        'Marta Costa',
        TIME_ZONE,
      ];
      for (const expectedText of expectedTexts) {
        expect(removeWhitespace(pageText)).toContain(removeWhitespace(expectedText));
      }
    }
    expect(await findOverflows()).toEqual([]);
  });

  it('overflows no page with long texts, a long name and a wide font', async () => {
    await openReport(type, await createLongTextFormatter(), LONG_LABEL);

    await page.addStyleTag({content: 'body{font-family:"DejaVu Sans",Verdana,sans-serif}'});

    expect(await findOverflows()).toEqual([]);
  });
});
