import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../fixtures';
import { AREAS, FILLED, tour } from '../../support/tour';

/** Runs in the page. Browsers have no font scale, so this enlarges all but icons and lettering, as a phone would. */
function enlargeText() {
  for (const text of document.querySelectorAll('[dir=auto]')) {
    const fixed =
      text.ariaHidden === 'true' ||
      getComputedStyle(text).fontVariantNumeric.includes('lining-nums');
    text.style.textSizeAdjust = fixed ? '100%' : '130%';
  }
}

/** Runs in the page. Lists text that is cut off or broken mid-word, and controls under 48 pt. */
function layoutFaults() {
  const scope =
    document.querySelector('[role=dialog]') ?? document.querySelector('#root');
  const inFront = element =>
    element.checkVisibility({ visibilityProperty: true });
  const faults = [];
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: holder, data } = texts.currentNode;
    const scrolls =
      holder.matches('textarea') ||
      holder.closest('[role=radiogroup],[data-testid=grips]')?.scrollWidth >
        innerWidth;
    for (const word of inFront(holder) && !scrolls
      ? data.matchAll(/[^\s/–-]+/g)
      : []) {
      const range = new Range();
      range.setStart(texts.currentNode, word.index);
      range.setEnd(texts.currentNode, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      const box = (
        holder.closest('[role=button],[role=radio],[role=tab],[role=switch]') ??
        holder
      ).getBoundingClientRect();
      const lines = new Set(
        [...range.getClientRects()].map(rect => Math.round(rect.bottom / 10)),
      );
      if (
        lines.size > 1 ||
        left < Math.max(0, box.left) - 1 ||
        right > Math.min(innerWidth, box.right) + 1
      ) {
        faults.push(`"${word[0]}" does not fit`);
      }
    }
  }
  for (const control of scope.querySelectorAll(
    'input,textarea,[role=button],[role=radio],[role=tab],[role=switch],[role=checkbox],[role=slider]',
  )) {
    if (
      inFront(control) &&
      control.dataset.testid !== 'fret' &&
      Math.min(control.offsetWidth, control.offsetHeight) < 48
    ) {
      faults.push(
        `"${control.ariaLabel ?? control.textContent}" is under 48 pt`,
      );
    }
  }
  return faults;
}

const SIZES = [
  [320, 568, 'light'],
  [390, 844, 'dark'],
  [820, 1180, 'light'],
];

for (const area of AREAS) {
  for (const [width, height, theme] of SIZES) {
    test(`${area}: every screen fits ${width}×${height} in Spanish, with solfège and large text`, async ({
      open,
    }) => {
      const page = await open({
        viewport: { width, height },
        isMobile: true,
        stored: {
          ...FILLED,
          settings: {
            ...FILLED.settings,
            theme,
            leftHanded: false,
            pitchTrace: false,
          },
        },
      });
      let count = 0;
      const look = async screen => {
        await page.waitForTimeout(200);
        await page.evaluate(
          () =>
            new Promise(idle => requestIdleCallback(idle, { timeout: 2000 })),
        );
        await page.evaluate(enlargeText);
        await page.screenshot({
          path: `build/screens/${width}/${area}-${String(++count).padStart(2, '0')}-${screen}.png`,
        });
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      };
      await tour(page, 'es', { look }, [area]);
    });
  }

  test(`${area}: offline, every screen works, makes no request and passes axe (acceptance 11)`, async ({
    open,
  }) => {
    const page = await open({
      stored: { ...FILLED, settings: { tapDelayMs: 85 } },
    });
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    const requests = [];
    page.on('request', request => requests.push(request.url()));
    const look = async screen => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .exclude('#controls')
        .options({ preload: false })
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screen,
        )
        .toEqual([]);
    };
    await tour(page, 'en', { look }, [area]);
    expect(requests).toEqual([]);
  });
}
