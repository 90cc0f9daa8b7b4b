import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { measureHz } from '../support/measure';
import { Scene } from '../support/signals';
import { button, expect, openFromMore, test, text } from './fixtures';

const NAME = '../a/b:ñ🎵';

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

  await button(page, /^Take 1/).click();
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
  await page.waitForTimeout(1000);
  await button(page, 'Stop').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, `Share ${NAME}`).click(),
  ]);
  const wav = new WaveFile(readFileSync(await download.path()));
  const samples = wav.getSamples();
  const rate = wav.fmt.sampleRate;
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
