import seedrandom from 'seedrandom';
import { expect, test } from '../fixtures';

function watchDevices() {
  const tracks = [];
  const sounding = new Set();
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(
    navigator.mediaDevices,
  );
  navigator.mediaDevices.getUserMedia = async wanted => {
    const stream = await getUserMedia(wanted);
    tracks.push(...stream.getTracks());
    return stream;
  };
  for (const { prototype } of [
    AudioScheduledSourceNode,
    AudioBufferSourceNode,
  ]) {
    const { start } = prototype;
    prototype.start = function (time) {
      sounding.add(this);
      this.addEventListener('ended', () => sounding.delete(this));
      start.call(this, time);
    };
  }
  window.inUse = () => ({
    microphones: tracks.filter(track => track.readyState === 'live').length,
    sounds: [...sounding].filter(source => source.context.state === 'running')
      .length,
  });
  window.setHidden = hidden => {
    Object.defineProperty(document, 'hidden', {
      value: hidden,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  };
}

/** Runs in the page. Tabs are chosen rarely, so that the walk gets deep. */
function tapOne([choice, tabChance]) {
  const scope =
    document.querySelector('[role=dialog]') ?? document.querySelector('#root');
  const roles =
    tabChance < 0.1 && scope.id
      ? '[role=tab]'
      : '[role=button],[role=radio],[role=switch],[role=checkbox]';
  const controls = [...scope.querySelectorAll(roles)].filter(
    each =>
      each.checkVisibility({ visibilityProperty: true }) &&
      !each.closest('[aria-hidden=true]') &&
      (each.dataset.testid !== 'fret' || tabChance > 0.6),
  );
  controls[Math.floor(choice * controls.length)]?.click();
}

test('400 random taps, with trips to the background, leave no error, microphone or sound', async ({
  open,
}) => {
  const page = await open({ beforeLoad: watchDevices });
  await page.addScriptTag({
    path: require.resolve('seedrandom/seedrandom.min.js'),
  });
  await page.evaluate(() => Math.seedrandom('app'));
  const random = seedrandom.alea('walk');
  const allOff = () =>
    expect
      .poll(() => page.evaluate(() => window.inUse()))
      .toEqual({ microphones: 0, sounds: 0 });
  await expect
    .poll(() => page.evaluate(() => window.inUse().microphones))
    .toBe(1);

  for (let tap = 0; tap < 400; tap++) {
    await page.evaluate(tapOne, [random(), random()]);
    await page.waitForTimeout(20 + 80 * random());
    if (random() < 0.06) {
      await page.evaluate(() => window.setHidden(true));
      await allOff();
      await page.evaluate(() => window.setHidden(false));
    }
  }
  // No screen under Songs listens, and a dialog may be covering the tabs.
  for (const name of ['More', 'Songs']) {
    await page.locator('[role=tab]', { hasText: name }).dispatchEvent('click');
  }
  const stops = page.getByTestId('running').locator('[aria-label]');
  for (const stop of await stops.elementHandles()) {
    await stop.dispatchEvent('click');
  }
  await allOff();
});
