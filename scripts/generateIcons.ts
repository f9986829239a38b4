/** Renders the app icon and the launch icon into both native projects. Needs Chromium on PATH. */
import path from 'node:path';
import {drawIcon} from './icons/drawIcon';
import type {IconVariant} from './icons/drawIcon';
import {launchChromium} from './preview/previewBrowser';

interface IconFile {
  filePath: string;
  variant: IconVariant;
  sizePixels: number;
}

const ANDROID_RESOURCES = path.join(__dirname, '../android/app/src/main/res');
const IOS_ASSETS = path.join(__dirname, '../ios/Tacholine/Images.xcassets');
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_ICONS = [
  {name: 'ic_launcher', variant: 'rounded', sizeDp: 48},
  {name: 'ic_launcher_foreground', variant: 'foreground', sizeDp: 108},
  {name: 'ic_launcher_monochrome', variant: 'monochrome', sizeDp: 108},
] as const;
const IOS_ICONS: IconFile[] = [
  {filePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, variant: 'square', sizePixels: 1024},
  ...[2, 3].map(scale => ({
    filePath: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    variant: 'rounded' as const,
    sizePixels: 96 * scale,
  })),
];

function listAndroidIcons(): IconFile[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(({name, variant, sizeDp}) => ({
      filePath: `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
      variant,
      sizePixels: sizeDp * scale,
    })),
  );
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const {filePath, variant, sizePixels} of [...listAndroidIcons(), ...IOS_ICONS]) {
      await page.setViewportSize({width: sizePixels, height: sizePixels});
      await page.setContent(`<style>body{margin:0}svg{display:block}</style>${drawIcon(variant)}`);
      // The App Store rejects an icon with an alpha channel.
      await page.screenshot({path: filePath, omitBackground: variant !== 'square'});
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
