import { readFileSync } from 'node:fs';
import { button, expect, radio, tab, test, text, toggle } from './fixtures';

const SMALL_PHONE = { width: 360, height: 640 };

const search = page => page.getByLabel('Search songs');
const field = (page, name) => page.getByRole('textbox', { name });
const bar = (page, number) => button(page, new RegExp(`^Bar ${number},`));

async function openSong(page, query, title) {
  await tab(page, 'Songs').click();
  await search(page).fill(query);
  await button(page, new RegExp(`^${title}`)).click();
}

/** Runs in the page. Notes the number of each bar as it lights up. */
function watchBars() {
  window.barsLit = [];
  new MutationObserver(() => {
    const lit = document.querySelector('[data-testid=bar][aria-current=true]');
    const number = lit && Number(/\d+/.exec(lit.ariaLabel));
    if (number && number !== window.barsLit.at(-1)) {
      window.barsLit.push(number);
    }
  }).observe(document, { subtree: true, attributeFilter: ['aria-current'] });
}

test('acceptance 7: G transposed by +2 is shown as A, and the song remembers', async ({
  open,
}) => {
  const page = await open();
  await openSong(page, 'sobre los olas', 'Sobre');
  await expect(bar(page, 1)).toHaveText('G');
  await button(page, 'Key: G').click();
  await button(page, 'Increase Transpose').click({ clickCount: 2 });
  await expect(bar(page, 1)).toHaveText('A');

  await button(page, 'Capo: No').click();
  await button(page, 'Increase Capo').click({ clickCount: 2 });
  await button(page, 'Tempo: 100%').click();
  await button(page, 'Decrease Tempo').click();
  await page.getByRole('checkbox').click();
  await page.reload();
  await openSong(page, 'olas', 'Sobre');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(button(page, 'Key: A')).toBeVisible();
  await expect(button(page, 'Tempo: 95%')).toBeVisible();
  await button(page, 'Bar 1, G').click();
  await expect(
    text(page, 'Count the frets from the capo at 2. It sounds as A.'),
  ).toBeVisible();
});

test('a pasted solfège sheet survives a restart, is transposed, loops four bars and is shared', async ({
  open,
}) => {
  const sheet = [
    'Luna del cerro',
    'Tempo: 200',
    '',
    'la           DO     SOL7',
    'Sube la luna por el cerro',
    'DO       MI7   la',
    'y el río canta sin parar',
  ];
  const page = await open({ beforeLoad: watchBars });
  await tab(page, 'Songs').click();
  await button(page, 'New song').click();
  await field(page, 'Chart').fill(sheet.join('\r\n'));
  await expect(field(page, 'Title')).toHaveValue('Luna del cerro');
  await expect(text(page, '6 bars of 2/4 in A minor')).toBeVisible();
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Bar 1, Am, Sube la luna')).toBeVisible();

  await page.reload();
  await openSong(page, 'luna', 'Luna');
  await button(page, 'Key: Am').click();
  await button(page, 'Increase Transpose').click({ clickCount: 2 });
  await expect(button(page, 'Bar 5, F♯7, canta')).toBeVisible();
  await toggle(page, 'Loop').click();
  await bar(page, 2).click();
  await bar(page, 5).click();
  await toggle(page, '+5% each pass').click();
  await button(page, 'Play along').click();
  await expect
    .poll(() => page.evaluate(() => window.barsLit.slice(0, 9)))
    .toEqual([2, 3, 4, 5, 2, 3, 4, 5, 2]);
  await expect(button(page, /^Tempo: 1[1-5]/)).toBeVisible();

  await button(page, 'Copy, share or edit').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share as text').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    sheet.slice(3).join('\n'),
  );
});

test('the play-along keeps its bar in view, returns to the top after the end, and stops on leaving', async ({
  open,
}) => {
  const page = await open({
    viewport: SMALL_PHONE,
    beforeLoad: watchBars,
    stored: {
      ownSongs: [
        {
          id: 'a',
          title: 'Larga',
          rhythmId: 'huayno',
          bpm: 120,
          chart: '| Am |\n'.repeat(10),
        },
      ],
    },
  });
  await openSong(page, 'larga', 'Larga');
  await expect(bar(page, 4)).toBeInViewport({ ratio: 1 });
  await bar(page, 4).hover();
  await page.mouse.wheel(0, 2000);
  await expect(bar(page, 1)).not.toBeInViewport();
  await button(page, 'Play along').click();
  await expect(page.getByRole('timer', { name: 'Count-in' })).toBeVisible();
  await expect(bar(page, 1)).toBeInViewport();
  await page.waitForFunction(() => window.barsLit.at(-1) >= 8);
  await expect(bar(page, 9)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Play along')).toBeVisible();
  await expect(bar(page, 1)).toBeInViewport({ ratio: 1 });

  await button(page, 'Play along').click();
  await tab(page, 'More').click();
  await tab(page, 'Songs').click();
  await expect(button(page, 'Play along')).toBeVisible();
});

test('the list filters by genre and favourites, each empty state with a way out', async ({
  open,
}) => {
  const page = await open();
  await tab(page, 'Songs').click();
  await toggle(page, 'Favourites only').click();
  await expect(text(page, 'No favourites yet')).toBeVisible();
  await button(page, 'Show all songs').click();
  await radio(page, 'Zamba').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await page.getByRole('checkbox').first().click();
  await toggle(page, 'Favourites only').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await search(page).fill('qqqq');
  await expect(text(page, 'No song matches')).toBeVisible();
});

test('on a slow phone the list survives fast typing, and shows the top of its results', async ({
  open,
}) => {
  const page = await open({ viewport: SMALL_PHONE });
  await tab(page, 'Songs').click();
  await button(page, /^El cóndor/).hover();
  await page.mouse.wheel(0, 5000);
  await expect(button(page, /^El cóndor/)).not.toBeInViewport();
  await radio(page, 'Huayno').click();
  await expect(button(page, /^El cóndor/)).toBeInViewport({ ratio: 1 });
  await radio(page, 'All').click();

  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  for (const delay of [0, 20, 60]) {
    await search(page).clear();
    for (const key of ['o', 'j', 'Backspace', 'Backspace', ...'zamba']) {
      await page.keyboard.press(key, { delay });
    }
    await expect(page.getByRole('checkbox')).toHaveCount(3);
  }
});
