import { button, expect, radio, tab, test } from './fixtures';

const viewport = { width: 1280, height: 900 };

/** Runs in the page. Holds each microphone request until `answer()`, and counts streams and worklets. */
function watchAudio() {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  const answered = new Promise(answer => Object.assign(window, { answer }));
  const seen = { requests: 0, streams: [], worklets: 0 };
  mediaDevices.getUserMedia = async wanted => {
    seen.requests++;
    await answered;
    const stream = await getUserMedia(wanted);
    seen.streams.push(stream);
    return stream;
  };
  window.AudioWorkletNode = class extends AudioWorkletNode {
    constructor(context, name, options) {
      super(context, name, options);
      seen.worklets++;
    }
  };
  Object.assign(window, { seen });
}

test('the virtual charango follows the tuning and A4, and takes over from a microphone that is still starting', async ({
  open,
}) => {
  const page = await open({
    viewport,
    stored: { settings: { tuningId: 'ronroco-bolivian', a4Hz: 446 } },
    beforeLoad: watchAudio,
  });
  await page.waitForFunction('seen.requests > 0');
  await radio(page, /^The virtual charango/).check();
  await page.evaluate('answer()');
  await page.waitForFunction('seen.streams.length > 0 && seen.worklets > 0');
  await page.getByLabel('Cents 1', { exact: true }).fill('-25');
  await button(page, 'Pluck 1').click();
  await expect(page.getByTestId('cents')).toHaveText('−25');

  await tab(page, 'More').click();
  await tab(page, 'Tune').click();
  await page.getByLabel('Cents 1', { exact: true }).fill('30');
  await button(page, 'Pluck 1').click();
  await expect(page.getByTestId('cents')).toHaveText('+30');
  expect(
    await page.evaluate('[seen.worklets, seen.streams.some(s => s.active)]'),
  ).toEqual([1, false]);
});
