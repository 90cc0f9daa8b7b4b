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
async function doubleTap(control, place = {}) {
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
        ...place,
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

test('a double tap saves, plays and deletes an own song once', async ({
  open,
}) => {
  const page = await open();
  const field = name => page.getByRole('textbox', { name, exact: true });
  await tab(page, 'Songs').click();
  await doubleTap(button(page, t('songs.new')));
  await expect(text(page, t('songs.editor.noChords'))).toBeHidden();
  await field('Title').fill('Luna');
  await field('Chart').fill('| Am | C E7 | Am | x32');
  await doubleTap(button(page, 'Save'));
  await expect(button(page, t('songs.playAlong'))).toBeVisible();
  expect(await stored(page, 'ownSongs')).toHaveLength(1);

  await doubleTap(button(page, t('screens.Stand')));
  await doubleTap(button(page, t('songs.playAlong')));
  await doubleTap(button(page, 'Stop'));
  await expect(button(page, t('songs.playAlong'))).toBeVisible();
  await doubleTap(button(page, 'Back'));

  await doubleTap(button(page, t('songs.actions')));
  await doubleTap(button(page, t('common.deleteNamed', { name: 'Luna' })));
  expect(await stored(page, 'ownSongs')).toHaveLength(1);
  await doubleTap(button(page.getByRole('dialog'), t('common.deleteConfirm')));
  await expect(button(page, t('songs.new'))).toBeVisible();
  expect(await stored(page, 'ownSongs')).toEqual([]);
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

test('a double tap acts once on the chord screens and the delay screen', async ({
  open,
}) => {
  const page = await open();
  await openFromMore(page, 'Chords');
  await doubleTap(button(page, 'Check my chord'));
  await doubleTap(button(page, 'Start again'));
  await expect(text(page, 'Pluck course 5')).toBeVisible();
  await doubleTap(button(page, 'Back'));

  await doubleTap(starting(page, 'Fingers'));
  await doubleTap(button(page, 'Next finger'));
  await expect(text(page, /^Middle finger/)).toBeVisible();
  await doubleTap(button(page, 'Back'));

  await doubleTap(button(page, 'Shape drill'));
  await button(page, t('chords.showShape')).click();
  await doubleTap(button(page, 'Check'));
  await expect(text(page, 'Correct')).toBeVisible();
  await doubleTap(button(page, 'Next'));
  await expect(text(page, t('chords.formHint'))).toBeVisible();

  await tab(page, 'Practice').click();
  await starting(page, 'Timing').click();
  await doubleTap(starting(page, 'Device delay'));
  await doubleTap(button(page, 'Start'));
  await doubleTap(button(page, 'Stop'));
  await expect(text(page, t('practice.delay.about'))).toBeVisible();
  expect(await button(page, 'Start').isVisible()).toBe(true);
});

test('a double tap that opens a screen moves no slider and presses no fret', async ({
  open,
}) => {
  const page = await open();
  /** Opens `row` again, with a double tap where its screen has `surface`. */
  async function reopenOver(surface, row, across) {
    const under = await surface.boundingBox();
    await button(page, 'Back').click();
    const over = await row.boundingBox();
    const top = Math.max(under.y, over.y);
    const bottom = Math.min(under.y + under.height, over.y + over.height);
    expect(bottom).toBeGreaterThan(top);
    await doubleTap(row, {
      x: under.x + across * under.width,
      y: (top + bottom) / 2,
    });
  }

  await openFromMore(page, 'Simulation');
  const neck = page.getByTestId('neck');
  const openNotes = await neck.getAttribute('aria-label');
  await reopenOver(neck, starting(page, 'Simulation'), 0.3);
  await expect(neck).toHaveAttribute('aria-label', openNotes);

  await tab(page, 'Practice').click();
  await starting(page, 'Strum trainer').click();
  const tempo = page.getByRole('slider', { name: 'Tempo' });
  await reopenOver(tempo, starting(page, 'Strum trainer'), 0.9);
  await expect(tempo).toHaveAttribute('aria-valuenow', '90');
  await tempo.click();
  await expect(tempo).not.toHaveAttribute('aria-valuenow', '90');
});

test('a stepper counts both taps', async ({ open }) => {
  const page = await open();
  await openFromMore(page, 'Settings');
  await doubleTap(starting(page, 'Increase'));
  await expect(text(page, '442 Hz')).toBeVisible();
});
