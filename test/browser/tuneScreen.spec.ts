import { sequence } from '../../model/range';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { Scene } from '../support/signals';
import { button, expect, radio, test, text } from './fixtures';

const viewport = { width: 360, height: 640 };
const WHOLLY = { ratio: 0.99 };

for (const pitchTrace of [false, true]) {
  test(`the pegs, the arrow and the dial are in view at 360×640 with safe areas, Trace ${pitchTrace ? 'on' : 'off'}`, async ({
    open,
  }) => {
    const page = await open({
      viewport,
      stored: { settings: { pitchTrace } },
      sound: new Scene(20).tone(0.5, 76, { cents: -20, seconds: 19 }),
      loop: true,
    });
    const insets = { top: 32, bottom: 48 };
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await expect
      .poll(async () => (await button(page, /^Temple/).boundingBox()).y)
      .toBe(insets.top);

    const pegs = await button(page, /^String \d+, /).all();
    expect(pegs).toHaveLength(10);
    for (const part of [
      text(page, 'Tighten'),
      page.getByTestId('dial'),
      page.getByTestId('needle'),
      ...(pitchTrace ? [page.getByRole('img', { name: /^The pitch/ })] : []),
      ...pegs,
    ]) {
      await expect(part).toBeInViewport(WHOLLY);
    }
  });
}

test('with reduced motion a tick lands without a ripple', async ({ open }) => {
  const page = await open({
    reducedMotion: 'reduce',
    sound: new Scene(4).tone(0.5, 76),
    loop: true,
  });
  await text(page, 'In tune').waitFor();
  expect(await page.getByTestId('ripple').count()).toBe(0);
});

test('a long list of tunings draws only a screenful, shows a saved copy, and refuses one too many', async ({
  open,
}) => {
  const customTunings = sequence(499).map(i => ({
    id: `own-${i}`,
    name: `Mine ${i}`,
    baseId: 'natural',
    midi: TEMPLE_NATURAL,
  }));
  const page = await open({ viewport, stored: { customTunings } });
  await button(page, /^Temple/).click();
  await radio(page, /^Mine 498/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await button(page, 'Copy Walaycho (+7)').click({ timeout: 2000 });
  }).toPass();
  await button(page, 'Save').click();
  await expect(radio(page, /^Walaycho \(\+7\) \(copy\)/)).toBeInViewport(
    WHOLLY,
  );
  expect(await page.getByRole('radio').count()).toBeLessThan(30);

  await button(page, 'New tuning').click();
  await expect(text(page, /500/)).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
});
