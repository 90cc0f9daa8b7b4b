import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { WaveFile } from 'wavefile';
import { chromiumOptions } from '../../scripts/chromium';
import { Scene } from './signals';
import { storageEntries, type Stored } from './stored';

export interface PhoneOptions extends BrowserContextOptions {
  /** What Chromium's microphone hears. */
  sound?: Scene;
  loop?: boolean;
  microphone?: 'granted' | 'denied';
  stored?: Stored;
}

export interface Phone {
  page: Page;
  /** Console errors and warnings, and uncaught exceptions. */
  problems: string[];
  close(): Promise<void>;
}

export function wavOf(scene: Scene): Buffer {
  const wav = new WaveFile();
  wav.fromScratch(1, scene.rate, '16', scene.pcm());
  return Buffer.from(wav.toBuffer());
}

/** Playwright outruns any finger, so each of its taps is dated a second later. A double click keeps its pace. */
function tapUnhurriedly(): void {
  let pauses = 0;
  for (const type of ['mousedown', 'click'] as const) {
    addEventListener(
      type,
      event => {
        const pause = event.detail > 1 ? 0 : 1000;
        Object.defineProperty(event, 'timeStamp', {
          value: event.timeStamp + pauses + pause,
        });
        pauses += type === 'click' ? pause : 0;
      },
      { capture: true },
    );
  }
}

/** A browser of its own, since the microphone's file is a launch flag. The page is not yet loaded. */
export async function launchPhone(
  baseURL: string,
  options: PhoneOptions = {},
): Promise<Phone> {
  const {
    sound = new Scene(1),
    loop = !options.sound,
    microphone = 'granted',
    stored = {},
    ...rest
  } = options;
  const folder = mkdtempSync(join(tmpdir(), 'clavija-'));
  const file = join(folder, 'microphone.wav');
  writeFileSync(file, wavOf(sound));
  const browser = await chromium.launch(
    chromiumOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${file}${loop ? '' : '%noloop'}`,
    ]),
  );
  const localStorage = storageEntries(stored).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await browser.newContext({
    baseURL,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
    ...rest,
  });
  await context.grantPermissions(
    microphone === 'granted' ? ['microphone'] : [],
  );
  await context.addInitScript(tapUnhurriedly);
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(String(error.stack)));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  return {
    page,
    problems,
    async close() {
      await browser.close();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Scrolls the page in front to its end, once it has been drawn. */
export async function scrollDown(page: Page): Promise<void> {
  await page.evaluate(`(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise(idle => requestIdleCallback(idle, { timeout: 2000 }));
  })()`);
  await page.locator('#root').hover();
  await page.mouse.wheel(0, 100_000);
}
