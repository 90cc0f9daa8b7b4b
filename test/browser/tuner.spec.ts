import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { wavOf } from '../support/browser';
import { Scene } from '../support/signals';
import {
  button,
  expect,
  openFromMore,
  tab,
  test,
  text,
  toggle,
} from './fixtures';

const ticks = page => button(page, /, tuned$/);
const selectedPeg = page => page.locator('[aria-current=true]');

test('acceptance 1: a fresh install shows temple natural, no ticks and string 1', async ({
  open,
}) => {
  const page = await open({ viewport: { width: 360, height: 640 } });
  await expect(button(page, 'Temple natural Charango')).toBeVisible();
  await expect(selectedPeg(page)).toHaveAccessibleName('String 1, E5');
  await expect(button(page, /^String \d+, /)).toHaveCount(10);
  await expect(ticks(page)).toHaveCount(0);
  for (const control of await page.locator('#root').getByRole('button').all()) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
  }
});

test('acceptance 2: +2 cents for half a second, then +8, earns no tick', async ({
  open,
}) => {
  const page = await open({
    sound: new Scene(6).tone(1.5, 76, {
      seconds: 4,
      bend: s => (s < 0.5 ? 2 : 8),
    }),
  });
  await expect(page.getByTestId('cents')).toHaveText('+8');
  await expect(selectedPeg(page)).toContainText('Loosen');
  await expect(page.getByTestId('cents')).toHaveText('–');
  await expect(ticks(page)).toHaveCount(0);
});

test('acceptance 3: a second within ±3 cents ticks the string and moves on', async ({
  open,
}) => {
  const page = await open({
    sound: new Scene(6).tone(1.5, 76, { cents: 2, seconds: 4 }),
  });
  await expect(button(page, 'String 1, E5, tuned')).toBeVisible();
  await expect(selectedPeg(page)).toHaveAccessibleName('String 2, E5');
  await expect(text(page, 'Pluck the other string of the pair')).toBeVisible();
  await page.waitForTimeout(2500);
  await expect(ticks(page)).toHaveCount(1);
});

test('acceptance 4: the tenth tick brings "All strings in tune"', async ({
  open,
}) => {
  const page = await open({
    stored: {
      tunerSession: {
        tuned: TEMPLE_NATURAL.map((_, string) => string < 9),
        selected: 9,
      },
    },
    sound: new Scene(5).pluck(2, 67),
  });
  await expect(text(page, 'All strings in tune')).toBeHidden();
  await expect(text(page, 'All strings in tune')).toBeVisible();
  await button(page, 'Reset').click();
  await expect(ticks(page)).toHaveCount(0);
});

test('acceptance 5: a denied microphone is explained, and works once granted', async ({
  open,
}) => {
  const page = await open({
    microphone: 'denied',
    sound: new Scene(3).pluck(1, 76),
    loop: true,
  });
  await expect(text(page, 'Microphone access is off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await button(page, 'String 2, E5').click();
  await expect(toggle(page, 'Reference tone')).toBeChecked();
  await toggle(page, 'Reference tone').click();

  await page.context().grantPermissions(['microphone']);
  await expect(button(page, 'String 2, E5, tuned')).toBeVisible();
});

test('all ten strings are tuned in turn, and the ticks survive a restart', async ({
  open,
}) => {
  const sound = new Scene(27);
  TEMPLE_NATURAL.forEach((midi, string) =>
    sound.pluck(1.5 + 2.4 * string, midi, { seconds: 2.6, dbPerSecond: 15 }),
  );
  const page = await open({ sound });
  await expect(text(page, 'All strings in tune')).toBeVisible({
    timeout: 45_000,
  });
  await page.reload();
  await expect(ticks(page)).toHaveCount(10);
});

test('acceptance 12: left-handed mode mirrors Tune, and flat still means tighten', async ({
  open,
}) => {
  const page = await open({
    sound: new Scene(20).tone(0.5, 76, { cents: -20, seconds: 19 }),
    loop: true,
  });
  const arrowX = async () => (await text(page, 'Tighten').boundingBox()).x;
  expect(await arrowX()).toBeGreaterThan(300);

  await openFromMore(page, 'Settings');
  await toggle(page, /^Left-handed/).click();
  await tab(page, 'Tune').click();
  await expect(page.getByTestId('cents')).toHaveText('−20');
  expect(await arrowX()).toBeLessThan(40);
  expect((await page.getByTestId('needle').boundingBox()).x).toBeLessThan(150);
});

test('the test controls tune a virtual string and play a WAV file', async ({
  open,
}) => {
  const page = await open({
    microphone: 'denied',
    viewport: { width: 1280, height: 900 },
  });
  await button(page, 'Pluck 1').click();
  await expect(page.getByTestId('cents')).toHaveText('−18');
  await page.getByLabel('Peg 1', { exact: true }).fill('1');
  await button(page, 'Pluck 1').click();
  await expect(ticks(page)).toHaveCount(1);

  const buffer = wavOf(new Scene(3, { rate: 48000 }).pluck(0.5, 76));
  await page
    .locator('#wav')
    .setInputFiles({ name: 'e5.wav', mimeType: 'audio/wav', buffer });
  await expect(ticks(page)).toHaveCount(2);
});
