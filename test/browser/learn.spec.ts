import { scrollDown } from '../support/browser';
import { button, expect, tab, test, text } from './fixtures';

test('acceptance 9: a completed lesson shows 1/12, survives a restart and can be undone', async ({
  open,
}) => {
  const page = await open();
  const course = button(page, /First steps/);
  const inFirstLesson = async action => {
    await course.click();
    await button(page, /^Hold it and strum/).click();
    await button(page, action).click();
    await tab(page, 'Learn').click();
  };
  await tab(page, 'Learn').click();
  await inFirstLesson('Mark complete');
  await expect(course).toContainText('1/12');
  await page.reload();
  await tab(page, 'Learn').click();
  await expect(course).toContainText('1/12');
  await inFirstLesson(/^Completed/);
  await expect(course).toContainText('0/12');
});

test('the strum trainer scores real taps against the browser’s audio clock', async ({
  open,
}) => {
  const page = await open({
    beforeLoad: () => {
      const { start } = AudioBufferSourceNode.prototype;
      AudioBufferSourceNode.prototype.start = function (time) {
        window.elapsed ??= () => this.context.currentTime - time;
        start.call(this, time);
      };
    },
  });
  await tab(page, 'Practice').click();
  await button(page, /^Strum trainer/).click();
  await page.getByRole('radio', { name: 'Chasquido' }).click();
  await button(page, 'Start').click();
  await button(page, 'Go').click();
  // At 80 BPM: three bars of lead, then a stroke every 375 ms. The last five bars are left out.
  await button(page, 'Tap here').evaluate(async pad => {
    for (let stroke = 0; stroke < 20; stroke++) {
      while (!(window.elapsed?.() >= 4.5 + 0.375 * stroke)) {
        await new Promise(resolve => setTimeout(resolve));
      }
      ['mousedown', 'mouseup'].forEach(type =>
        pad.dispatchEvent(new MouseEvent(type, { bubbles: true, buttons: 1 })),
      );
    }
  });
  await expect(text(page, /^[45] of 10 bars right$/)).toBeVisible();
});

test('a new install in Spanish names the chord in solfège, in the title and over its diagram', async ({
  open,
}) => {
  const page = await open({ locale: 'es-BO' });
  await tab(page, 'Aprender').click();
  await button(page, /Primeros pasos/).click();
  await button(page, /^Mi7 y la vuelta/).click();
  await expect(button(page, /^Tocar Mi7/)).toBeVisible();
  await expect(page.getByText('E7')).toHaveCount(0);
});

test('a lesson draws what is under the fold once it is scrolled, or as soon as there is room', async ({
  open,
}) => {
  const page = await open();
  const exercise = page.getByTestId('exercise').first();
  await tab(page, 'Learn').click();
  await button(page, /^Continue/).click();
  await button(page, 'Mark complete').waitFor();
  await expect(exercise).toBeHidden();
  await scrollDown(page);
  await expect(exercise).toBeVisible();

  await button(page, 'Next').click();
  await expect(exercise).toBeHidden();
  await page.setViewportSize({ width: 390, height: 3000 });
  await expect(exercise).toBeVisible();
});
