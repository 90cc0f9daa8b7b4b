import { scrollDown } from '../support/browser';
import { Scene } from '../support/signals';
import { FILLED } from '../support/tour';
import {
  button,
  expect,
  openFromMore,
  radio,
  tab,
  test,
  text,
} from './fixtures';

function watchTabBar() {
  window.tabBarColours = new Set();
  new MutationObserver(() => {
    const bar = document.querySelector('[role=tablist]');
    if (bar) {
      window.tabBarColours.add(
        getComputedStyle(bar.parentElement).backgroundColor,
      );
    }
  }).observe(document, { subtree: true, childList: true, attributes: true });
}

test('settings take effect at once, and a restart paints them from its first frame', async ({
  open,
}) => {
  const page = await open({ beforeLoad: watchTabBar, colorScheme: 'light' });
  await openFromMore(page, 'Settings');
  await radio(page, 'System').first().click();
  await radio(page, 'Clay').click();
  await radio(page, 'Español').click();
  await expect(tab(page, 'Más')).toHaveCSS(
    'border-top-color',
    'rgb(158, 63, 0)',
  );

  await page.reload();
  await expect(tab(page, 'Afinar')).toHaveCSS(
    'border-top-color',
    'rgb(158, 63, 0)',
  );
  expect(await page.evaluate(() => [...window.tabBarColours])).toEqual([
    'rgb(221, 221, 221)',
  ]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('tablist').locator('..')).toHaveCSS(
    'background-color',
    'rgb(34, 34, 34)',
  );
});

const storedIn = page =>
  page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage)
        .filter(([key]) => /^clavija\.\w+\.v\d$/.test(key))
        .map(([key, value]) => [key.split('.')[1], JSON.parse(value)]),
    ),
  );

async function chooseBackup(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore a backup').click();
  await (await chooser).setFiles(file);
}

test('a backup made in one browser restores whole in a new one', async ({
  open,
}) => {
  const old = await open({
    stored: { ...FILLED, settings: { ...FILLED.settings, language: 'en' } },
  });
  await openFromMore(old, 'Settings');
  await scrollDown(old);
  const download = old.waitForEvent('download');
  await button(old, 'Save a backup').click();
  const backup = await download;
  expect(backup.suggestedFilename()).toMatch(/^clavija-\d{4}-\d\d-\d\d\.json$/);

  const page = await open();
  await openFromMore(page, 'Settings');
  await scrollDown(page);
  await chooseBackup(page, {
    name: 'video.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(20_000_001),
  });
  await expect(text(page, /^That file is over 20 MB/)).toBeVisible();
  await button(page, 'Close').click();

  await chooseBackup(page, await backup.path());
  await expect(page.getByRole('dialog')).toContainText('Your tunings2');
  expect(await storedIn(page)).toEqual({});
  await button(page, 'Restore').click();
  await expect(text(page, 'Backup restored')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Temple del abuelo')).toBeVisible();
  const before = await storedIn(old);
  expect({ recordings: [], ...(await storedIn(page)) }).toMatchObject({
    ...before,
    recordings: [],
    settings: { ...before.settings, tapDelayMs: 0 },
    tunerSession: { tuned: Array(10).fill(false) },
  });
});

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with reduced motion at "${reducedMotion}" the peg arrow ${moves ? 'moves' : 'is still'}`, async ({
    open,
  }) => {
    const page = await open({
      reducedMotion,
      sound: new Scene(9).tone(0.5, 76, { cents: -20, seconds: 8 }),
    });
    const arrow = text(page, 'Tighten').locator('xpath=preceding-sibling::*');
    await arrow.waitFor();
    const heights = new Set();
    for (let look = 0; look < 4; look++) {
      await page.waitForTimeout(150);
      heights.add((await arrow.boundingBox()).y);
    }
    expect(heights.size > 1).toBe(moves);
  });
}
