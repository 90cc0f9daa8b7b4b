import { LESSONS } from '../../../content/lessons';
import { createTranslator } from '../../../locales';
import { scrollDown } from '../../support/browser';
import { button, expect, tab, test } from '../fixtures';

const { t } = createTranslator('en');

test('all 46 lessons open, play their example and lead to their exercises', async ({
  open,
}) => {
  const page = await open();
  await tab(page, 'Learn').click();
  await button(page, /^Continue/).click();
  for (const [i, { title }] of LESSONS.entries()) {
    const name = title.en.replace(/[{}]/g, '');
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
    await scrollDown(page);
    await expect(
      page.getByRole('heading', { name: t('learn.exercise') }),
    ).toBeVisible();
    await button(page, 'Listen').first().click();
    await expect(button(page, 'Stop')).toBeVisible();
    for (const exercise of await page.getByTestId('exercise').all()) {
      const leavesTab = (await exercise.getAttribute('aria-label')) === 'Tuner';
      await exercise.click();
      await expect(button(page, 'Mark complete')).toBeHidden();
      await (leavesTab ? tab(page, 'Learn') : button(page, 'Back')).click();
    }
    if (i < 45) {
      await button(page, 'Next').click();
    }
  }
  await expect(button(page, 'Next')).toBeDisabled();
});
