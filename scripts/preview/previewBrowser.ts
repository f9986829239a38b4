import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium, type Browser, type Page} from 'playwright-core';

export const DEFAULT_NOW = '2026-06-25T13:35:00+01:00';
export const DEFAULT_TIME_ZONE = 'Europe/Lisbon';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses `CHROMIUM_PATH`, or the first Chromium on `PATH`. */
export function launchChromium(): Promise<Browser> {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(file => existsSync(file));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return chromium.launch({executablePath});
}

export interface PreviewOptions {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  /** The device language. */
  locale?: string;
  timeZone?: string;
  /** The device clock at the start, in ISO 8601. */
  now?: string;
  /** Sample ids and card files that are imported before the app starts. */
  samples?: string[];
  files?: Uint8Array[];
}

export interface PreviewPage {
  page: Page;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
  /** Requests so far to anything but the preview's own server. */
  externalRequests: string[];
}

/** Opens the app with empty storage. */
export async function openPreview(
  browser: Browser,
  serverUrl: string,
  options: PreviewOptions = {},
): Promise<PreviewPage> {
  const {width = 390, height = 844, samples = [], files = []} = options;
  const context = await browser.newContext({
    viewport: {width, height},
    deviceScaleFactor: 2,
    colorScheme: options.colorScheme,
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timeZone ?? DEFAULT_TIME_ZONE,
    reducedMotion: 'reduce',
  });
  await context.clock.setSystemTime(options.now ?? DEFAULT_NOW);

  const page = await context.newPage();
  const preview: PreviewPage = {page, errors: [], externalRequests: []};
  page.on('pageerror', error => preview.errors.push(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && preview.errors.push(message.text()));
  context.on('request', request => {
    if (new URL(request.url()).origin !== new URL(serverUrl).origin) {
      preview.externalRequests.push(request.url());
    }
  });

  const query = new URLSearchParams(samples.map(id => ['sample', id]));
  for (const [index, bytes] of files.entries()) {
    const filePath = `/seed/card-${index + 1}.ddd`;
    await page.route(
      url => url.pathname === filePath,
      route => route.fulfill({body: Buffer.from(bytes)}),
    );
    query.append('file', filePath);
  }
  await page.goto(new URL(`app.html?${query}`, serverUrl).href, {timeout: 120_000});
  try {
    await page.locator('#root [role=button]').first().waitFor({timeout: 45_000});
  } catch (cause) {
    throw new Error(`The preview did not start: ${preview.errors.join('\n')}`, {cause});
  }
  return preview;
}
