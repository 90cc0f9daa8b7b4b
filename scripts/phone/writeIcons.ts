import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../chromium';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Clavija/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** The mark has an adaptive icon's margin, which a plain icon crops. */
const PLAIN = { scale: 1.4, background: '#000' };
const LAYER = { scale: 1, background: 'transparent' };

const images = [
  { path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, ...PLAIN },
  { path: `${IOS}/LaunchMark.imageset/mark.png`, size: 600, ...LAYER },
  ...Object.entries(DENSITIES).flatMap(([name, density]) => [
    {
      path: `${ANDROID}/mipmap-${name}/ic_launcher.png`,
      size: 48 * density,
      ...PLAIN,
    },
    {
      path: `${ANDROID}/mipmap-${name}/ic_launcher_foreground.png`,
      size: 108 * density,
      ...LAYER,
    },
  ]),
];

async function main(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { path, size, scale, background } of images) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body{margin:0;overflow:hidden;background:${background}}svg{display:block;scale:${scale}}</style>${mark}`,
    );
    await page.screenshot({
      path,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

main();
