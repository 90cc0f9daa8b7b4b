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

/** Wide enough for the test controls, whose virtual charango stands in for the microphone. */
const VIRTUAL = {
  microphone: 'denied',
  viewport: { width: 1280, height: 900 },
} as const;
const turn = (page, string, cents) =>
  page.getByLabel(`Cents ${string}`, { exact: true }).fill(String(cents));

/** Plucks again if need be, since a busy machine drops sound. */
function playUntil(page, control, shown, words) {
  return expect(async () => {
    await button(page, control).click();
    await expect(shown).toContainText(words, { timeout: 3000 });
  }).toPass({ timeout: 20_000 });
}

/** The microphone takes a moment to start. Only a needle that moves shows that it has. */
async function startListening(page) {
  await button(page, 'Make all true').click();
  await turn(page, 3, 5);
  await playUntil(page, 'Pluck 3', page.getByTestId('hz'), '441');
  await pause(page);
  await turn(page, 3, 0);
}

async function pause(page) {
  await button(page, 'Damp').click();
  await page.waitForTimeout(1600);
}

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
  await button(page, 'Tuner tools').click();
  await button(page, /^Reset/).click();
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

test('a beginner who catches both strings and plucks over and over gets no tick for a string that is out', async ({
  open,
}) => {
  test.slow();
  const page = await open(VIRTUAL);
  const advice = page.getByTestId('advice');
  const out = [-18, 24, -35, -20, -60, 22, -14, 40, -26, 15];
  await startListening(page);
  for (const [index, cents] of out.entries()) {
    await turn(page, index + 1, cents);
  }

  for (const course of [1, 2, 3, 4, 5]) {
    const [first, second] = [2 * course - 1, 2 * course];
    await button(page, `Pluck ${first}`).click();
    await expect(selectedPeg(page)).toContainText('Tighten');
    await button(page, 'Damp').click();
    await turn(page, first, 0);

    await playUntil(
      page,
      `Pair ${course}`,
      advice,
      /Two strings: .*one is true/,
    );
    await page.waitForTimeout(1500);
    await expect(ticks(page)).toHaveCount(first - 1);
    await button(page, 'Damp').click();

    // Timed in the page, since a slow click would be a pause.
    await button(page, `Pluck ${first}`).evaluate(
      async (pluck: HTMLElement) => {
        for (let count = 0; count < 5; count++) {
          await new Promise(resolve => setTimeout(resolve, count ? 800 : 200));
          pluck.click();
        }
      },
    );
    await expect(advice).toContainText(`Pause, then pluck string ${second}`);
    await pause(page);
    await expect(ticks(page)).toHaveCount(first);

    await playUntil(
      page,
      `Pair ${course}`,
      selectedPeg(page),
      out[second - 1] < 0 ? 'Tighten' : 'Loosen',
    );
    await page.waitForTimeout(1500);
    await expect(ticks(page)).toHaveCount(first);
    await expect(text(page, 'All strings in tune')).toBeHidden();

    await button(page, 'Damp').click();
    await turn(page, second, 0);
    await button(page, `Pluck ${second}`).click();
    await expect(ticks(page)).toHaveCount(second);
  }
  await expect(text(page, 'All strings in tune')).toBeVisible();
  await page.reload();
  await expect(ticks(page)).toHaveCount(10);
});

test('a strum marks the pair with a flat string, through a restart, until both are retuned', async ({
  open,
}) => {
  const page = await open({
    ...VIRTUAL,
    stored: { tunerSession: { tuned: Array(10).fill(true), selected: 9 } },
  });
  const banner = text(page, 'All strings in tune');
  const expectMarked = async () => {
    await expect(button(page, 'String 3, A4, tuned, check')).toBeVisible();
    await expect(button(page, 'String 4, A4, tuned, check')).toBeVisible();
    await expect(ticks(page)).toHaveCount(8);
    await expect(banner).toBeHidden();
  };
  await startListening(page);
  await expect(banner).toBeVisible();
  await turn(page, 4, -20);
  await button(page, 'Strum down').click();
  await expect(
    text(page, /^A pair: one string is (19|20|21) cents low/),
  ).toBeVisible();
  await expectMarked();

  await page.reload();
  await startListening(page);
  await expect(text(page, 'Check strings 3 and 4')).toBeVisible();
  await expectMarked();

  await button(page, 'Pluck 3').click();
  await expect(text(page, 'Check string 4')).toBeVisible();
  await pause(page);
  await button(page, 'Pluck 4').click();
  await expect(banner).toBeVisible();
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
  expect(await arrowX()).toBeLessThan(60);
  expect((await page.getByTestId('needle').boundingBox()).x).toBeLessThan(150);
});

test('the test controls tune a virtual string and play a WAV file', async ({
  open,
}) => {
  const page = await open(VIRTUAL);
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
