import { button, expect, openFromMore, test, toggle } from './fixtures';

/** Notes the length and first samples of each buffer that the browser is asked to play. */
function watchSound() {
  window.notes = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (time) {
    window.notes.push({
      seconds: this.buffer.duration,
      sound: this.buffer.getChannelData(0).slice(0, 4).join(),
    });
    start.call(this, time);
  };
}

async function takeNotes(page, count) {
  await expect.poll(() => page.evaluate(() => window.notes.length)).toBe(count);
  return page.evaluate(() => window.notes.splice(0));
}

async function openNeck(open, options = {}) {
  const page = await open({ beforeLoad: watchSound, ...options });
  await openFromMore(page, 'Simulation');
  await page.getByTestId('nut').waitFor();
  const { x, y, width, height } = await page.getByTestId('neck').boundingBox();
  const at = (across, down) => ({
    x: x + across * width,
    y: y + down * height,
  });
  const swipe = async across => {
    await page.mouse.move(at(across, 0.01).x, at(across, 0.01).y);
    await page.mouse.down();
    await page.mouse.move(at(across, 0.99).x, at(across, 0.99).y, { steps: 2 });
    await page.mouse.up();
    return takeNotes(page, 10);
  };
  const topString = await page.getByTestId('string').last().boundingBox();
  const onCourseFive = across => ({ x: at(across, 0).x, y: topString.y + 8 });
  return { page, at, swipe, onCourseFive };
}

test('acceptance 8: a swipe sounds ten notes, and palm mute shortens them', async ({
  open,
}) => {
  const { page, swipe } = await openNeck(open);
  expect((await swipe(0.85)).every(note => note.seconds > 1)).toBe(true);
  const stringTop = async () =>
    (await page.getByTestId('string').first().boundingBox()).y;
  await expect.poll(stringTop).not.toBe(await stringTop());
  await toggle(page, 'Palm mute').click();
  expect((await swipe(0.85)).every(note => note.seconds < 0.1)).toBe(true);
});

test('a fret held by one finger changes what another strums', async ({
  open,
}) => {
  const { page, at, onCourseFive } = await openNeck(open, { hasTouch: true });
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const fretting = { id: 0, ...onCourseFive(0.3) };
  await touch('touchStart', [fretting]);
  for (let strums = 0; strums < 2; strums++) {
    await touch('touchStart', [fretting, { id: 1, ...at(0.85, 0.01) }]);
    await touch('touchMove', [fretting, { id: 1, ...at(0.85, 0.99) }]);
    await touch('touchEnd', [{ id: 1, ...at(0.85, 0.99) }]);
    const notes = await takeNotes(page, 10);
    // Course 5 at fret 2 is the A of course 2.
    expect(notes.filter(note => note.sound === notes[0].sound)).toHaveLength(4);
  }
  await touch('touchEnd', []);
  await expect(page.getByTestId('neck')).toHaveAccessibleName(/G, C, E, A, E/);
});

test('acceptance 12: left-handed mode mirrors Simulation', async ({ open }) => {
  const { page, swipe, onCourseFive } = await openNeck(open, {
    stored: { settings: { leftHanded: true } },
  });
  expect((await page.getByTestId('nut').boundingBox()).x).toBeGreaterThan(340);
  expect((await button(page, 'Mute').boundingBox()).x).toBeLessThan(20);
  await swipe(0.15);
  await page.mouse.click(onCourseFive(0.7).x, onCourseFive(0.7).y);
  await takeNotes(page, 1);
  await expect(page.getByTestId('neck')).toHaveAccessibleName(/A, C, E, A, E/);
});

test('turned sideways, the neck keeps its frets pressed and still strums', async ({
  open,
}) => {
  const { page, onCourseFive } = await openNeck(open);
  await page.mouse.click(onCourseFive(0.3).x, onCourseFive(0.3).y);
  await takeNotes(page, 1);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('neck')).toContainText('8');
  await expect(page.getByTestId('neck')).toHaveAccessibleName(/A, C, E, A, E/);
  await page.mouse.move(600, 70);
  await page.mouse.down();
  await page.mouse.move(600, 380, { steps: 3 });
  await page.mouse.up();
  await takeNotes(page, 10);
  await expect(button(page, 'Mute')).toBeInViewport({ ratio: 1 });
});

test('sideways, the tabs give way but a recording stays in view', async ({
  open,
}) => {
  const page = await open();
  await openFromMore(page, 'Tools', 'Recorder');
  await button(page, 'Record').click();
  await openFromMore(page, 'Simulation');
  await page.setViewportSize({ width: 640, height: 360 });
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(button(page, /^Stop.*recording/i)).toBeInViewport();
});
