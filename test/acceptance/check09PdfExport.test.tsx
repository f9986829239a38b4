import {screen} from '@testing-library/react-native';
import {repeatLawfulDay} from '../reports/reportFixtures';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {FakePhone} from '../support/fakeServices';
import {openTab, pressControl, renderApp} from '../support/renderApp';

const TOTAL_LABEL_PATTERN = /^(Driving|Other work|Availability|Breaks|Rest|Distance): [^.]+$/;

/** Night shifts, so that local days differ from the card's UTC days. */
async function openWeekView(): Promise<{phone: FakePhone; weekTotals: string[]}> {
  const card = buildCardFile({startTime: '2026-06-14T20:00:00Z', activities: repeatLawfulDay(5)});
  const phone = await renderApp({cards: [card], timeZone: 'Europe/Lisbon'});
  await openTab('Calendar');
  await pressControl('Week', 'radio');
  const weekTotals = screen
    .getAllByLabelText(TOTAL_LABEL_PATTERN)
    .map(cell => cell.props['aria-label']);
  return {phone, weekTotals};
}

/** The figures at the top of the shared PDF, as `label: value`. */
function readSharedTotals({services, device}: FakePhone): string[] {
  const [[file]] = services.shareSheet.shareFiles.mock.calls[0];
  expect(file.mimeType).toBe('application/pdf');
  const html = String(device.exportedContents.get(file.path));
  const figures = html.matchAll(/>([^<>]+)<\/p><p class="heading ">([^<>]+)</g);
  return [...figures].map(([, label, value]) => `${label}: ${value}`);
}

describe('acceptance check 9: PDF export', () => {
  it('shares a weekly summary whose totals match the week view', async () => {
    const {phone, weekTotals} = await openWeekView();
    await openTab('Reports');
    await pressControl(/^Dates: /);
    await pressControl(/^Last week/, 'radio');

    await pressControl('Share');

    expect(weekTotals).toContain('Driving: 37\u00a0h\u00a015\u00a0min');
    expect(readSharedTotals(phone)).toEqual(weekTotals);
  });

  it('shares the same totals from the week view’s own report', async () => {
    const {phone, weekTotals} = await openWeekView();
    await pressControl('Weekly report');

    await pressControl('Share');

    expect(readSharedTotals(phone)).toEqual(weekTotals);
  });
});
