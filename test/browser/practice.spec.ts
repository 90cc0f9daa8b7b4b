import { DRILLS } from '../../content/drillList';
import { button, expect, radio, tab, test, text } from './fixtures';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

test('on a small phone, in Spanish, no drill’s hardest question needs scrolling', async ({
  open,
}) => {
  const page = await open({ ...SMALL_PHONE, locale: 'es-BO' });
  await page.getByRole('tab').nth(2).click();
  for (const { title } of DRILLS) {
    await button(page, new RegExp(`^${title.es}`)).click();
    await radio(page, /^Nivel 3/).click();
    await button(page, 'Empezar').click();
    const answers = page
      .getByTestId(/option|fret/)
      .or(button(page, 'Toca aquí'));
    await expect(answers.last(), title.en).toBeInViewport({ ratio: 0.99 });
    await button(page, 'Atrás').click();
  }
});

test('taps that run on past the last bar leave the marks in view', async ({
  open,
}) => {
  const page = await open(SMALL_PHONE);
  await tab(page, 'Practice').click();
  await button(page, /^Rhythm/).click();
  await button(page, 'Start').click();
  await button(page, 'Go').click();
  const { x, y, width, height } = await button(page, 'Tap here').boundingBox();
  await text(page, 'Not quite').waitFor();
  for (const across of [0.05, 0.5, 0.95]) {
    for (const down of [0.01, 0.5, 0.8, 0.99]) {
      await page.mouse.click(x + across * width, y + down * height);
    }
  }
  await expect(text(page, 'Not quite')).toBeVisible();
});
