import { Scene } from '../support/signals';
import { expect, openFromMore, radio, tab, test, text } from './fixtures';

function watchTabBar() {
  window.tabBarColours = new Set();
  new MutationObserver(() => {
    const bar = document.querySelector('[role=tablist]');
    if (bar) {
      window.tabBarColours.add(getComputedStyle(bar).backgroundColor);
    }
  }).observe(document, { subtree: true, childList: true, attributes: true });
}

test('settings take effect at once, and a restart paints them from its first frame', async ({
  open,
}) => {
  const page = await open({ beforeLoad: watchTabBar, colorScheme: 'light' });
  await openFromMore(page, 'Settings');
  await radio(page, 'System').first().click();
  await radio(page, 'Clay').click();
  await radio(page, 'Español').click();
  await expect(tab(page, 'Más')).toHaveCSS(
    'border-top-color',
    'rgb(158, 63, 0)',
  );

  await page.reload();
  await expect(tab(page, 'Afinar')).toHaveCSS(
    'border-top-color',
    'rgb(158, 63, 0)',
  );
  expect(await page.evaluate(() => [...window.tabBarColours])).toEqual([
    'rgb(221, 221, 221)',
  ]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(34, 34, 34)',
  );
});

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with reduced motion at "${reducedMotion}" the peg arrow ${moves ? 'moves' : 'is still'}`, async ({
    open,
  }) => {
    const page = await open({
      reducedMotion,
      sound: new Scene(9).tone(0.5, 76, { cents: -20, seconds: 8 }),
    });
    const arrow = text(page, 'Tighten').locator('xpath=preceding-sibling::*');
    await arrow.waitFor();
    const heights = new Set();
    for (let look = 0; look < 4; look++) {
      await page.waitForTimeout(150);
      heights.add((await arrow.boundingBox()).y);
    }
    expect(heights.size > 1).toBe(moves);
  });
}
