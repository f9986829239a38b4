import {act, fireEvent, screen} from '@testing-library/react-native';
import {generateDownloads} from '../../dev/samples/generateDownloads';
import {repeatLawfulDay} from '../reports/reportFixtures';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {FakePhone} from '../support/fakeServices';
import {
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
  type PhoneOptions,
} from '../support/renderApp';

function buildWeekCard(surname: string, cardNumber: string, startTime = '2026-06-15T06:00:00Z') {
  return buildCardFile({
    startTime,
    activities: repeatLawfulDay(5),
    identification: {surname, cardNumber},
  });
}

const CARD = buildWeekCard('Costa', 'PT00000012344201');
const SECOND_CARD = buildWeekCard('Silva', 'PT00000099994201');
const OLD_CARD = buildWeekCard('Velho', 'PT00000077774201', '2025-03-03T06:00:00Z');

async function openReports(options: PhoneOptions = {}): Promise<FakePhone> {
  const phone = await renderApp({cards: [CARD], ...options});
  await openTab('Reports');
  return phone;
}

async function choosePreset(name: RegExp): Promise<void> {
  await pressControl(/^Dates: /);
  await pressControl(name, 'radio');
}

async function pickFirstDate(isoTime: string): Promise<void> {
  await pressControl(/^Dates: /);
  await pressControl(/^First day/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(isoTime));
  await flushUpdates();
  await pressControl('Close');
}

function readExport({device}: FakePhone): string {
  return String([...device.exportedContents.values()].at(-1));
}

describe('report preview', () => {
  it('opens with data when the card is old', async () => {
    await openReports({cards: [OLD_CARD]});

    expect(await screen.findByLabelText(/^Driving: 40\sh$/)).toBeOnTheScreen();
  });

  it('follows the chosen type', async () => {
    await openReports();

    await pressControl('Timesheet', 'radio');

    expect(screen.getAllByText('06:00 – 15:00')).toHaveLength(5);
  });

  it('follows a date from the picker', async () => {
    await openReports();

    await pickFirstDate('2026-06-18T12:00:00Z');

    expect(screen.getByLabelText(/^Driving: 16\sh$/)).toBeOnTheScreen();
  });

  it('disables the exports for a range without data', async () => {
    await openReports();

    await choosePreset(/^This week/);

    expect(screen.getByText('No data on these dates')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export PDF'})).toBeDisabled();
  });

  it('leads from a range without data back to the latest data', async () => {
    await openReports();
    await choosePreset(/^Last month/);

    await pressControl('Show the latest data');

    expect(screen.getByText('Week 25')).toBeOnTheScreen();
  });

  it('opens the route map', async () => {
    await openReports();

    await pressControl('Route map');

    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();
  });
});

describe('report export', () => {
  it('writes no file before a tap', async () => {
    const {device} = await openReports();

    expect(device.exportedContents.size).toBe(0);
  });

  it.each(['pdf', 'csv'])('offers the %s file under a descriptive name', async extension => {
    const {services} = await openReports();
    await choosePreset(/^Last week/);

    await pressControl(`Export ${extension.toUpperCase()}`);

    const name = `Weekly-summary_Marta-Costa_2026-06-15_2026-06-21.${extension}`;
    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled();
  });

  it('shows progress while the PDF is made', async () => {
    const {services} = await openReports();
    services.pdfRenderer.renderPdf.mockReturnValue(new Promise(() => {}));

    await pressControl('Export PDF');

    expect(screen.getByRole('button', {name: 'Export PDF'})).toBeBusy();
  });

  it('keeps the file on offer after a cancelled share', async () => {
    const {services} = await openReports();
    services.shareSheet.shareFiles.mockResolvedValue('cancelled');

    await pressControl('Share');

    expect(screen.getByText(/Sharing was closed/)).toBeOnTheScreen();
  });

  it('reports a failed export', async () => {
    const {services} = await openReports();
    services.pdfRenderer.renderPdf.mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Export PDF');

    expect(screen.getByText('Export failed')).toBeOnTheScreen();
  });

  it('creates one file for a double tap', async () => {
    const {services} = await openReports();
    const button = await screen.findByRole('button', {name: 'Export PDF'});

    act(() => [1, 2].forEach(() => fireEvent.press(button)));

    expect(await screen.findByText('Your file is ready')).toBeOnTheScreen();
    expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });

  it('refuses a PDF with too many pages before printing starts', async () => {
    const endMilliseconds = Date.parse('2026-06-25T12:00:00Z');
    const {services} = await openReports({
      cards: generateDownloads({seed: 1, endMilliseconds, dayCount: 700, intervalDays: 230}),
    });
    await pressControl('Daily', 'radio');
    await pickFirstDate('2024-01-01T12:00:00Z');

    await pressControl('Export PDF');

    expect(screen.getByText('Too many pages')).toBeOnTheScreen();
    expect(services.pdfRenderer.renderPdf).not.toHaveBeenCalled();
  });
});

describe('report for all card holders', () => {
  async function exportForAll(buttonName: string): Promise<string> {
    const phone = await openReports({cards: [CARD, SECOND_CARD, OLD_CARD]});
    await pressControl('All card holders', 'radio');
    await pressControl(buttonName);
    return readExport(phone);
  }

  it('is not offered for a single holder', async () => {
    await openReports();

    expect(screen.queryByRole('radio', {name: 'All card holders'})).toBeNull();
  });

  it('says how many holders have data in the range', async () => {
    await openReports({cards: [CARD, SECOND_CARD, OLD_CARD]});

    await pressControl('All card holders', 'radio');

    expect(screen.getByText(/2 of 3/)).toBeOnTheScreen();
  });

  it('is one PDF with a section for each holder who has data', async () => {
    const html = await exportForAll('Export PDF');

    expect(html).toMatch(/Marta Costa.*Page 1 of 2.*Marta Silva.*Page 2 of 2/);
  });

  it('is one CSV table with a holder column', async () => {
    const [table] = (await exportForAll('Export CSV')).split('\r\n\r\n');

    const firstFields = table.split('\r\n').map(line => line.split(',')[0].trim());
    expect([...new Set(firstFields)]).toEqual(['Card holder', 'Marta Costa', 'Marta Silva']);
  });
});
