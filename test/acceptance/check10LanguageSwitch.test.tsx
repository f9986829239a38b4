import {screen} from '@testing-library/react-native';
import polish from '../../src/i18n/languages/pl.json';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {openTab, pressControl, renderApp} from '../support/renderApp';

const ENGLISH_WORDS = /\b(Driving|Rest|Week|Settings|Calendar|June|Card|Page|Total)\b/;

async function switchToPolish() {
  const phone = await renderApp({
    cards: [buildCardFile({startTime: '2026-06-25T05:00:00Z', activities: [['driving', 300]]})],
  });
  await openTab('Calendar');
  await openTab('Settings');
  await pressControl(/Language/);
  await pressControl('Polski', 'radio');
  return phone;
}

describe('acceptance check 10: language switch', () => {
  it.each(['Dashboard', 'Calendar', 'Reports', 'Settings'] as const)(
    'shows no English label on the %s tab',
    async tabName => {
      await switchToPolish();

      await openTab(polish.tabs[tabName]);

      expect(screen.queryAllByText(ENGLISH_WORDS)).toEqual([]);
      expect(screen.queryAllByLabelText(ENGLISH_WORDS)).toEqual([]);
    },
  );

  it('translates a screen that was already open, with its dates', async () => {
    await switchToPolish();

    await openTab('Kalendarz');

    expect(screen.getByText(/czerwiec 2026/i)).toBeOnTheScreen();
  });

  it('writes a new report in Polish', async () => {
    const {services} = await switchToPolish();
    await openTab(polish.tabs.Reports);

    await pressControl(polish.reports.actions.pdf);

    const [, html] = services.pdfRenderer.renderPdf.mock.calls[0];
    expect(html).toContain(polish.reports.types.weekly.title);
    expect(html).toContain(polish.disclaimer.short);
    expect(html).not.toMatch(ENGLISH_WORDS);
  });
});
