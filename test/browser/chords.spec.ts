import { button, expect, openFromMore, radio, test, text } from './fixtures';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

/** Notes the pitch of each buffer that the browser is asked to play, by its strongest period. */
function watchPitches() {
  window.pitches = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...args) {
    const samples = this.buffer.getChannelData(0).subarray(4000);
    const likeness = Array.from({ length: 200 }, (_, lag) =>
      lag < 30
        ? 0
        : samples
            .subarray(0, 4000)
            .reduce((total, sample, i) => total + sample * samples[i + lag], 0),
    );
    const best = Math.max(...likeness);
    const period = likeness.findIndex(
      (value, lag) => value > 0.85 * best && value > likeness[lag + 1],
    );
    const midi = 69 + 12 * Math.log2(this.buffer.sampleRate / period / 440);
    window.pitches.push(
      'C C# D D# E F F# G G# A A# B'.split(' ')[Math.round(midi) % 12],
    );
    start.apply(this, args);
  };
}

test('acceptance 6: C minor has 1–3 diagrams, and there are 168 chords', async ({
  open,
}) => {
  const page = await open({ viewport: { width: 390, height: 1000 } });
  await openFromMore(page, 'Chords');
  await radio(page, 'Minor').click();
  await expect(
    button(page, 'Play Cm. Index finger: barre on fret 3, courses 1 to 4.'),
  ).toBeVisible();

  const options = await page.getByRole('radio').elementHandles();
  const chords = new Set();
  for (const root of options.slice(0, 12)) {
    await root.dispatchEvent('click');
    for (const type of options.slice(12)) {
      await type.dispatchEvent('click');
      const names = await page
        .getByTestId('diagram')
        .evaluateAll(all => all.map(each => each.ariaLabel.split('.')[0]));
      expect([1, 2, 3]).toContain(names.length);
      chords.add(names[0]);
    }
  }
  expect(chords.size).toBe(168);
});

test('with course 4 a semitone up, the grip of C major sounds C, E and G', async ({
  open,
}) => {
  const midi = [76, 76, 69, 69, 64, 76, 73, 73, 67, 67];
  const page = await open({
    beforeLoad: watchPitches,
    stored: {
      customTunings: [{ id: 'mine', name: 'Mine', baseId: 'natural', midi }],
      settings: { tuningId: 'mine' },
    },
  });
  await openFromMore(page, 'Chords');
  const diagram = page.getByTestId('diagram').first();
  await expect(diagram).toHaveAccessibleName(
    'Play C. Index finger: course 4, fret 3. Middle finger: course 2, fret 3.',
  );
  await diagram.click();
  await expect.poll(() => page.evaluate('pitches.length')).toBe(10);
  expect(new Set(await page.evaluate('pitches'))).toEqual(
    new Set(['C', 'E', 'G']),
  );
});

test('on a small phone the diagrams, roots and types are all in view', async ({
  open,
}) => {
  const page = await open(SMALL_PHONE);
  await openFromMore(page, 'Chords');
  const parts = page.getByTestId('diagram').or(page.getByRole('radio'));
  await expect(parts).toHaveCount(3 + 12 + 14);
  for (const part of await parts.all()) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test('the shape drill refuses a stretch, and keeps the name and a shown shape in view', async ({
  open,
}) => {
  const page = await open(SMALL_PHONE);
  await openFromMore(page, 'Chords');
  await radio(page, 'Minor').click();
  await button(page, 'Shape drill').click();
  for (const [course, fret] of [8, 6, 11, 3, 12].entries()) {
    await button(page, `Course ${course + 1}, fret ${fret}`).click();
  }
  await button(page, 'Check').click();
  await expect(text(page, 'Out of a hand’s reach.')).toBeInViewport();
  await expect(text(page, 'Form Cm')).toBeInViewport();
  await button(page, 'Show me a shape').click();
  await expect(button(page, 'Course 5, open')).toBeInViewport({ ratio: 0.99 });
  await button(page, 'Check').click();
  await expect(text(page, 'Correct')).toBeVisible();
});
