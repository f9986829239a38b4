/**
 * Usage: npm run screenshots -- [--language de] [--width 320] [--height 844] [--theme dark] [--scene calendar]
 *
 * Captures every screen and state into build/screenshots, and prints any layout fault.
 */
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Language} from '../src/i18n/languages';
import {findLayoutFaults} from './preview/findLayoutFaults';
import {playScene} from './preview/playScene';
import {launchChromium} from './preview/previewBrowser';
import {startPreviewServer} from './preview/previewServer';
import {SCENE_NAMES, SCENES, type SceneName} from './preview/scenes';

const {values: options} = parseArgs({
  options: {
    language: {type: 'string', default: 'en'},
    width: {type: 'string', default: '390'},
    height: {type: 'string', default: '844'},
    theme: {type: 'string', default: 'light'},
    scene: {type: 'string', multiple: true, default: SCENE_NAMES},
  },
});

async function captureScreenshots(): Promise<void> {
  const {language, width, height, theme, scene: sceneNames} = options;
  if (!sceneNames.every(name => name in SCENES)) {
    throw new Error(`--scene must be one of: ${SCENE_NAMES.join(', ')}`);
  }
  const outputDirectory = path.join('build/screenshots', `${language}-${width}-${theme}`);
  const [server, browser] = await Promise.all([startPreviewServer(), launchChromium()]);
  try {
    for (const sceneName of sceneNames as SceneName[]) {
      const {errors} = await playScene(browser, server.url, sceneName, {
        language: language as Language,
        width: Number(width),
        height: Number(height),
        colorScheme: theme === 'dark' ? 'dark' : 'light',
        async onState(stateName, page) {
          await page.screenshot({path: path.join(outputDirectory, `${stateName}.png`)});
          (await findLayoutFaults(page)).forEach(fault => console.log(`${stateName}: ${fault}`));
        },
      });
      errors.forEach(error => console.error(`${sceneName}: ${error}`));
    }
    console.log(`Screenshots are in ${outputDirectory}`);
  } finally {
    await browser.close();
    server.stop();
  }
}

captureScreenshots();
