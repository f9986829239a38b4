import type {Browser} from 'playwright-core';
import {findLayoutFaults} from '../../scripts/preview/findLayoutFaults';
import {playScene} from '../../scripts/preview/playScene';
import {launchChromium, openPreview} from '../../scripts/preview/previewBrowser';
import {startPreviewServer, type PreviewServer} from '../../scripts/preview/previewServer';
import {SCENE_NAMES} from '../../scripts/preview/scenes';

let server: PreviewServer;
let browser: Browser;

beforeAll(async () => {
  [server, browser] = await Promise.all([startPreviewServer(), launchChromium()]);
});

afterAll(async () => {
  await browser?.close();
  server?.stop();
});

describe('from first launch to Day detail', () => {
  it('imports a card, keeps it over a reload and shows its day', async () => {
    const {page, errors} = await openPreview(browser, server.url);
    const pressButton = (name: string) => page.getByRole('button', {name}).first().click();

    await pressButton('I understand');
    await pressButton('Import DDD file');
    await pressButton('Marta Costa');
    await pressButton('Open Dashboard');
    await page.reload();
    await page.getByRole('tab', {name: 'Calendar'}).click();
    await pressButton('Thursday 18 June 2026');

    expect(
      await page.getByRole('img', {name: /Graph of the day/}).getAttribute('aria-label'),
    ).toMatch(/Driving: 8\sh\s14\smin/);
    expect(errors).toEqual([]);
  });
});

describe('start-up', () => {
  it('loads no map data, no report code and no other language', async () => {
    const {page} = await openPreview(browser, server.url, {samples: ['regional'], locale: 'pl'});
    const urls: string[] = [];
    page.on('request', request => urls.push(request.url()));

    await page.reload();
    await page.getByRole('tab', {name: 'Kalendarz'}).waitFor();

    expect(
      urls.filter(url => /assets\/map|d3-geo|reports\/(build|pdf)|papaparse/.test(url)),
    ).toEqual([]);
    expect(urls.flatMap(url => /languages\/(\w+)\.json/.exec(url)?.[1] ?? [])).toEqual(['pl']);
  });
});

describe.each(SCENE_NAMES)('scene %s', sceneName => {
  it('logs no error and makes no network request beyond the preview’s own files', async () => {
    expect(await playScene(browser, server.url, sceneName)).toEqual({
      errors: [],
      externalRequests: [],
    });
  });

  it.each(['de', 'pl'] as const)('has no layout fault in %s at 320 dp', async language => {
    const faults: string[] = [];

    await playScene(browser, server.url, sceneName, {
      language,
      width: 320,
      onState: async (stateName, page) => {
        faults.push(...(await findLayoutFaults(page)).map(fault => `${stateName}: ${fault}`));
      },
    });

    expect(faults).toEqual([]);
  });
});
