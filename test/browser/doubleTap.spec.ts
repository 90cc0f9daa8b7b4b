import { createTranslator } from '../../locales';
import { button, expect, openFromMore, tab, test, text } from './fixtures';

const { t } = createTranslator('en');
const starting = (page, words) => button(page, new RegExp(`^${words}`)).first();
const stored = (page, name) =>
  page.evaluate(
    key => JSON.parse(localStorage.getItem(key)),
    `clavija.${name}.v1`,
  );

/** The second tap is made 250 ms after the first, and arrives once the screen has answered that one. */
async function doubleTap(control) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const input = await page.context().newCDPSession(page);
  const now = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await input.send('Input.dispatchMouseEvent', {
        type,
        clickCount,
        button: 'left',
        x: x + width / 2,
        y: y + height / 2,
        timestamp: now + 0.25 * (clickCount - 1),
      });
    }
    await page.waitForTimeout(400);
  }
}

test('a double tap on Save keeps one tuning, the instrument and its ticks', async ({
  open,
}) => {
  const tuned = [true, ...Array(9).fill(false)];
  const page = await open({
    stored: {
      settings: { tuningId: 'natural' },
      tunerSession: {
        tuned,
        tunedAt: tuned.map(is => (is ? new Date().toISOString() : null)),
      },
      customTunings: [
        {
          id: 'mine',
          name: 'Mine',
          baseId: 'natural',
          midi: [76, 76, 69, 69, 76, 64, 73, 73, 67, 67],
        },
      ],
    },
  });
  await starting(page, 'Temple natural').click();
  await doubleTap(button(page, 'Edit Mine'));
  await page.getByLabel('Name').fill('Ours');
  await doubleTap(button(page, 'Save'));
  await expect(button(page, 'Edit Ours')).toBeVisible();
  expect(await stored(page, 'settings')).toMatchObject({ tuningId: 'natural' });
  expect(await stored(page, 'tunerSession')).toMatchObject({ tuned });
});

test('a double tap completes one lesson', async ({ open }) => {
  const page = await open();
  await tab(page, 'Learn').click();
  await doubleTap(starting(page, t('learn.course', { order: 1 })));
  await button(page, /Lesson 1\b/).click();
  await doubleTap(button(page, t('learn.markComplete')));
  expect(await stored(page, 'lessonProgress')).toHaveLength(1);
  await expect(button(page, t('learn.markComplete'))).toBeHidden();
});

test('a double tap starts one round, and stays on its results', async ({
  open,
}) => {
  const page = await open();
  await tab(page, 'Practice').click();
  await starting(page, 'Ear training').click();
  await doubleTap(button(page, 'Start'));
  for (let left = 10; left > 0; left--) {
    await starting(page, t('music.types.m.name')).click();
    await doubleTap(
      button(page, t(left > 1 ? 'common.next' : 'practice.seeResults')),
    );
  }
  await expect(button(page, t('practice.again'))).toBeVisible();
  expect(await stored(page, 'drillResults')).toHaveLength(1);
});

test('a double tap starts a song, and another stops it', async ({ open }) => {
  const page = await open();
  await tab(page, 'Songs').click();
  await page.locator('#root').getByRole('textbox').fill('ojos azules');
  await starting(page, 'Ojos azules').click();
  await doubleTap(button(page, t('songs.playAlong')));
  await doubleTap(button(page, 'Stop'));
  await expect(button(page, t('songs.playAlong'))).toBeVisible();
});

test('a double tap acts once in each tool', async ({ open }) => {
  const page = await open();
  await openFromMore(page, 'Tools');
  for (const [tool, start] of [
    ['Metronome', 'Start'],
    ['Drone', 'Play'],
    ['Scales', 'Play'],
    ['Recorder', 'Record'],
  ]) {
    await starting(page, tool).click();
    await doubleTap(button(page, start));
    await doubleTap(button(page, 'Stop'));
    await expect(button(page, start)).toBeVisible();
    await doubleTap(button(page, 'Back'));
  }
  expect(await stored(page, 'recordings')).toHaveLength(1);

  await starting(page, 'String health').click();
  await doubleTap(button(page, t('tools.strings.log')));
  await doubleTap(button(page, 'Save'));
  await expect(text(page, t('tools.strings.log'))).toBeVisible();
  expect(await stored(page, 'stringChanges')).toHaveLength(1);
});

test('a stepper counts both taps', async ({ open }) => {
  const page = await open();
  await openFromMore(page, 'Settings');
  await doubleTap(starting(page, 'Increase'));
  await expect(text(page, '442 Hz')).toBeVisible();
});
