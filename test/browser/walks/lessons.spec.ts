import { LESSONS } from '../../../content/lessons';
import { button, expect, tab, test } from '../fixtures';

test('all 46 lessons open, play their example and lead to their exercise', async ({
  open,
}) => {
  const page = await open();
  await tab(page, 'Learn').click();
  await button(page, /First steps/).click();
  await button(page, /^Hold it and strum/).click();
  for (const [i, { title }] of LESSONS.entries()) {
    await expect(
      page.getByRole('heading', { name: title.en, exact: true }),
    ).toBeVisible();
    await button(page, /^Listen/)
      .first()
      .click();
    await expect(button(page, 'Stop')).toBeVisible();
    await page.getByTestId('exercise').click();
    await expect(button(page, 'Mark complete')).toBeHidden();
    await button(page, 'Back').click();
    if (i < 45) {
      await button(page, 'Next').click();
    }
  }
  await expect(button(page, 'Next')).toBeDisabled();
});
