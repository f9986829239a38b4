import type {Browser, Page} from 'playwright-core';
import type {Language} from '../../src/i18n/languages';
import {createTestFormatter} from '../../test/support/testFormatter';
import {AppDriver} from './AppDriver';
import {
  DEFAULT_TIME_ZONE,
  openPreview,
  type PreviewOptions,
  type PreviewPage,
} from './previewBrowser';
import {SCENES, type SceneName} from './scenes';

export interface SceneOptions extends Pick<PreviewOptions, 'width' | 'height' | 'colorScheme'> {
  language?: Language;
  onState?: (stateName: string, page: Page) => Promise<void>;
}

/** Plays a scene in a new browser context, and returns what went wrong on the way. */
export async function playScene(
  browser: Browser,
  serverUrl: string,
  sceneName: SceneName,
  {language = 'en', onState, ...options}: SceneOptions = {},
): Promise<Omit<PreviewPage, 'page'>> {
  const scene = SCENES[sceneName];
  const formatter = await createTestFormatter({language, timeZone: DEFAULT_TIME_ZONE});
  const {page, ...problems} = await openPreview(browser, serverUrl, {
    ...scene.createOptions(),
    ...options,
    locale: language,
  });
  try {
    await scene.run(new AppDriver(page, formatter, async name => onState?.(name, page)));
  } finally {
    await page.context().close();
  }
  return problems;
}
