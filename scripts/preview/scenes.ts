/** A tour of every screen and state. The screenshots and the end-to-end tests both follow it. */
import type {Route} from 'playwright-core';
import {generateDownloads} from '../../dev/samples/generateDownloads';
import {REPORT_TYPES} from '../../src/reports/types';
import {buildCardFile} from '../../test/support/cardBuilder/buildCardFile';
import type {AppDriver} from './AppDriver';
import {DEFAULT_NOW, type PreviewOptions} from './previewBrowser';

export interface Scene {
  /** What is imported before the app starts, and the clock. */
  createOptions(): Pick<PreviewOptions, 'samples' | 'files' | 'now'>;
  run(app: AppDriver): Promise<void>;
}

const ALL_SAMPLES = {samples: ['international', 'regional', 'crew-1', 'crew-2']};
/** The day on which the international sample takes a break too late. */
const WARNING_DATE = '2026-06-18';

async function openDay(app: AppDriver, date: string): Promise<void> {
  await app.openTab('Calendar');
  await app.pressControl(app.formatter.formatDate(date, 'full'));
}

/** Waits for the list's sheet, which appears after the map. */
async function openMap(app: AppDriver): Promise<void> {
  const {t} = app.formatter;
  await app.pressControl(t('common.routeMap'));
  const expandButton = await app.findControl(t('map.expandList'), 'button');
  await app.page.waitForFunction(
    button => button!.getBoundingClientRect().bottom < window.innerHeight,
    await expandButton.elementHandle(),
  );
}

function openDateSheet(app: AppDriver): Promise<void> {
  const [nameStart] = app.formatter.t('reports.range.choose', {dates: '|'}).split('|');
  return app.pressControl(nameStart);
}

async function runFirstLaunch(app: AppDriver): Promise<void> {
  const {t} = app.formatter;
  await app.reportState('welcome');
  await app.pressControl(t('welcome.accept'));
  await app.reportState('empty-home');
  await app.openTab('Calendar');
  await app.reportState('empty-calendar');
  await app.pressControl(t('common.importFile'));
  await app.pressControl('Marta Costa');
  await app.page.getByText(t('import.summary.imported'), {exact: true}).waitFor();
  await app.reportState('import-summary');
  await app.closeSheet();
  await app.reportState('import');
}

async function runImportProblems(app: AppDriver): Promise<void> {
  const {t} = app.formatter;
  const textFile = new TextEncoder().encode('Not a card');
  const truncatedFile = buildCardFile().slice(0, 22_000);
  await app.pressControl(t('tabs.Import'));
  await app.pickFiles({'notes.ddd': textFile});
  await app.reportState('import-rejected');
  await app.pressControl(t('import.chooseAnother'));
  await app.pickFiles({'cut.ddd': truncatedFile});
  await app.reportState('import-partial');
  await app.closeSheet();
  await app.pressControl(t('import.chooseFiles'));
  await app.pickFiles({
    'new.ddd': buildCardFile(),
    'cut.ddd': truncatedFile,
    'notes.ddd': textFile,
  });
  await app.page.getByText(t('import.batch.finished', {count: 3})).waitFor();
  await app.reportState('import-batch');
}

async function runDashboard(app: AppDriver): Promise<void> {
  const {t, formatDuration} = app.formatter;
  await app.reportState('dashboard');
  await app.pressControl(t('warnings.title.dailyRest', {difference: formatDuration(35)}));
  await app.reportState('warning');
  await app.closeSheet();
  await app.pressControl('Marta Costa');
  await app.page.getByText(t('holders.concerns.warnings', {count: 3})).waitFor();
  await app.reportState('holder-switcher');
  await app.closeSheet();
  await app.pressControl(t('dashboard.planRest'));
  await app.pressControl(t('planner.assumeDriving'), 'switch');
  await app.pressControl(formatDuration(18 * 60), 'radio');
  await app.reportState('planner');
}

async function runCalendar(app: AppDriver): Promise<void> {
  const {t} = app.formatter;
  await app.openTab('Calendar');
  await app.reportState('month');
  await app.pressControl(t('calendar.views.week'), 'radio');
  await app.pressControl(t('calendar.previous.week'));
  await app.reportState('week');
  await app.pressControl(t('calendar.choosePeriod', {period: ''}));
  await app.reportState('month-picker');
  await app.closeSheet();
  await app.pressControl(t('calendar.views.month'), 'radio');
  await openDay(app, WARNING_DATE);
  await app.reportState('day');
  await app.pressControl(t('day.sections.records'), 'radio');
  await app.reportState('day-records');
  await openMap(app);
  await app.reportState('map');
}

async function runReports(app: AppDriver): Promise<void> {
  const {t} = app.formatter;
  await app.openTab('Reports');
  for (const type of REPORT_TYPES) {
    await app.pressControl(t(`reports.types.${type}.name`), 'radio');
    await app.reportState(`report-${type}`);
  }
  await openDateSheet(app);
  await app.reportState('report-dates');
  await app.closeSheet();
  await app.pressControl(t('reports.actions.pdf'));
  await app.reportState('report-export');
  await app.closeSheet();
  await openMap(app);
  await app.reportState('map-range');
}

async function runSettings(app: AppDriver): Promise<void> {
  const {t} = app.formatter;
  async function visitScreen(rowName: string, stateName: string): Promise<void> {
    await app.pressControl(rowName);
    await app.reportState(stateName);
  }
  await app.openTab('Settings');
  await app.reportState('settings');
  await visitScreen(t('settings.timeZone'), 'time-zones');
  await app.closeSheet();
  await visitScreen(t('settings.deleteAll'), 'delete-all');
  await app.pressControl(t('common.cancel'));
  await visitScreen(t('settings.cardHolders'), 'card-holders');
  await visitScreen('Paweł Woźniak', 'card-holder');
  await visitScreen(t('holders.rename'), 'rename');
  await app.pressControl(t('common.cancel'));
  await app.goBack();
  await app.goBack();
  await visitScreen(t('settings.backup'), 'backup');
  await app.goBack();
  await visitScreen(t('settings.disclaimer'), 'disclaimer');
  await app.goBack();
  await visitScreen(t('settings.about'), 'about');
  await visitScreen(t('about.licenses'), 'licenses');
}

/** One first-generation day that ends with no driving left, under a name that fills both fields. */
function createOneDayCard(): Uint8Array {
  return buildCardFile({
    format: 'gen1',
    identification: {
      firstNames: 'MARIA DA CONCEIÇÃO ALEXANDRINA',
      surname: 'WOLFESCHLEGELSTEINHAUSEN-BERGERDORF',
    },
    startTime: '2026-06-25T07:50:00Z',
    activities: [
      ['driving', 275],
      ['break', 5],
    ],
    runningActivity: 'break',
  });
}

async function runOneDay(app: AppDriver): Promise<void> {
  await app.reportState('dashboard-must-rest');
  await openDay(app, '2026-06-25');
  await app.reportState('day-only');
  await app.pressControl(app.formatter.t('common.routeMap'));
  await app.reportState('map-no-positions');
}

async function runStaleHistory(app: AppDriver): Promise<void> {
  const {t} = app.formatter;
  await app.reportState('dashboard-stale');
  await app.openTab('Reports');
  await openDateSheet(app);
  await app.pressControl(t('reports.range.presets.thisWeek'), 'radio');
  await app.reportState('report-empty');
}

async function runStartupFailure(app: AppDriver): Promise<void> {
  const {page} = app;
  // The preview keeps its database file in IndexedDB, under this key of idb-keyval's store.
  await page.evaluate(
    () =>
      new Promise(resolve => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(new Uint8Array(4096).fill(7), 'database');
          transaction.oncomplete = resolve;
        };
      }),
  );
  // The app shows its skeleton for as long as SQLite's code is held back.
  const heldRequest = new Promise<Route>(resolve => page.route(/\.wasm$/, resolve));
  await page.reload();
  const route = await heldRequest;
  await app.reportCurrentState('loading');
  await route.continue();
  await app.findControl(app.formatter.t('common.retry'), 'button');
  await app.reportState('database-error');
}

export const SCENES = {
  firstLaunch: {createOptions: () => ({}), run: runFirstLaunch},
  startupFailure: {createOptions: () => ({}), run: runStartupFailure},
  importProblems: {createOptions: () => ({samples: ['regional']}), run: runImportProblems},
  dashboard: {createOptions: () => ALL_SAMPLES, run: runDashboard},
  calendar: {createOptions: () => ({samples: ['international']}), run: runCalendar},
  reports: {createOptions: () => ALL_SAMPLES, run: runReports},
  settings: {createOptions: () => ALL_SAMPLES, run: runSettings},
  oneDay: {createOptions: () => ({files: [createOneDayCard()]}), run: runOneDay},
  staleFiveYears: {
    createOptions: () => ({
      files: generateDownloads({
        seed: 3,
        endMilliseconds: Date.parse(DEFAULT_NOW),
        dayCount: 1826,
        intervalDays: 230,
      }),
      now: '2026-08-03T09:00:00Z',
    }),
    run: runStaleHistory,
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];
