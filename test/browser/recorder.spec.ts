import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { measureHz } from '../support/measure';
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

const NAME = '../a/b:ñ🎵';

async function shared(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, `Share ${name}`).click(),
  ]);
  const wav = new WaveFile(readFileSync(await download.path()));
  return { samples: wav.getSamples(), rate: wav.fmt.sampleRate };
}

/** Notes the length of each buffer played, and the most that were ever playing or waiting to. */
function watchSources() {
  window.lengths = [];
  window.mostAlive = 0;
  const ends = new Map();
  const { start, stop } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (time) {
    window.lengths.push(this.buffer.duration);
    ends.set(this, time + this.buffer.duration);
    const alive = [...ends.values()].filter(
      end => end > this.context.currentTime,
    );
    window.mostAlive = Math.max(window.mostAlive, alive.length);
    start.call(this, time);
  };
  AudioBufferSourceNode.prototype.stop = function (time) {
    ends.set(this, time);
    stop.call(this, time);
  };
}

test('acceptance 10: record 5 s, rename, then delete with confirmation', async ({
  open,
}) => {
  const page = await open({
    sound: new Scene(4).tone(0, 69, { seconds: 4 }),
    loop: true,
  });
  await openFromMore(page, 'Tools', 'Recorder');
  await expect(text(page, 'No recordings yet')).toBeVisible();
  await button(page, 'Record').click();
  await page.waitForFunction(
    () => document.querySelector('[role=timer]').textContent >= '0:05',
  );
  await button(page, 'Stop').click();

  await button(page, 'Rename Take 1').click();
  await page.getByRole('textbox').fill('   ');
  await button(page, 'Save').click();
  await expect(text(page, 'The name cannot be blank.')).toBeVisible();
  await page.getByRole('textbox').fill(NAME);
  await button(page, 'Save').click();

  await page.reload();
  await openFromMore(page, 'Tools', 'Recorder');
  await text(page, NAME).click();
  await button(page, `Play ${NAME}`).click();
  await expect(text(page, /^0:0[1-3] \/ /)).toBeVisible();
  await button(page, 'Stop').click();
  const { samples, rate } = await shared(page, NAME);
  expect(samples.length / rate).toBeGreaterThanOrEqual(5);
  expect(samples.length / rate).toBeLessThan(6.5);
  for (const second of [1, 4.5]) {
    expect(
      Math.abs(measureHz(samples.subarray(second * rate), rate, 440) - 440),
    ).toBeLessThan(3);
  }

  await button(page, `Delete ${NAME}`).click();
  await button(page, 'Yes, delete').click();
  await expect(text(page, 'No recordings yet')).toBeVisible();
});

test('a take cut off by a reload is in the list afterwards', async ({
  open,
}) => {
  const page = await open();
  await openFromMore(page, 'Tools', 'Recorder');
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await page.reload();
  await openFromMore(page, 'Tools', 'Recorder');
  await expect(button(page, /^Take 1 0:0/)).toBeVisible();
});

test('a take begun over the click goes on through a song’s play-along, and is whole', async ({
  open,
}) => {
  const page = await open({
    sound: new Scene(4).tone(0, 69, { seconds: 4 }),
    loop: true,
    beforeLoad: watchSources,
  });
  const played = (from, to) => () =>
    page
      .evaluate(() => window.lengths)
      .then(
        all => all.filter(seconds => seconds > from && seconds < to).length,
      );
  await openFromMore(page, 'Tools', 'Recorder');
  await toggle(page, 'Click').click();
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  const begunBy = Date.now() - 1000;

  await tab(page, 'Songs').click();
  await page.getByLabel('Search songs').fill('ojos azules');
  await button(page, /^Ojos azules/).click();
  const bar = page.getByTestId('running');
  await expect(bar).toContainText(/Metronome90 BPM.*Recording\d:\d\d/);
  const clicks = played(0, 0.05);
  await expect.poll(clicks).toBeGreaterThan((await clicks()) + 1);

  await button(page, 'Play along').click();
  await expect(
    text(page, 'Stopped for another beat: the metronome.'),
  ).toBeVisible();
  await expect.poll(played(0.1, 0.2)).toBeGreaterThan(16);
  expect(await page.evaluate(() => window.mostAlive)).toBeLessThanOrEqual(8);
  const seconds = (Date.now() - begunBy) / 1000;
  await button(page, 'Stop recording').click();
  await expect(bar).toBeHidden();

  await openFromMore(page, 'Tools', 'Recorder');
  await expect(button(page, /^Take \d/)).toHaveCount(1);
  const { samples, rate } = await shared(page, 'Take 1');
  expect(samples.length / rate).toBeGreaterThan(0.9 * seconds);
  for (let at = rate; at < samples.length - rate; at += rate) {
    expect(
      Math.abs(measureHz(samples.subarray(at), rate, 440) - 440),
    ).toBeLessThan(8);
    expect(Math.max(...samples.subarray(at, at + rate / 10))).toBeGreaterThan(
      500,
    );
  }

  const position = await page.getByRole('slider').boundingBox();
  await page.mouse.click(position.x + 0.6 * position.width, position.y + 24);
  const place = async () =>
    Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
  const sought = await place();
  expect(sought).toBeGreaterThan(0.4 * seconds);
  await button(page, 'Play Take 1').click();
  await expect.poll(place).not.toBe(sought);
  expect(await place()).toBeGreaterThan(sought);
});

test('an opened take and a new one both scroll into view', async ({ open }) => {
  const recordings = Array.from({ length: 40 }, (_, i) => ({
    id: `old-${i}`,
    name: `Old ${i}`,
    fileUri: `recordings/old-${i}_44100.wav`,
    durationMs: 5000,
    createdAt: new Date(2020, 0, 40 - i).toISOString(),
  }));
  const page = await open({
    viewport: { width: 360, height: 640 },
    stored: { recordings },
  });
  await openFromMore(page, 'Tools', 'Recorder');
  await button(page, /^Old 6 /).click();
  await expect(button(page, 'Play Old 6')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Old 39 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await button(page, 'Stop').click();
  await expect(button(page, 'Play Take 41')).toBeInViewport({ ratio: 1 });
});
