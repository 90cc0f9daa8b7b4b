import { button, expect, radio, tab, test, text, toggle } from './fixtures';

async function openSong(page, query, title) {
  await tab(page, 'Songs').click();
  await page.getByLabel('Search songs').fill(query);
  await button(page, new RegExp(`^${title}`)).click();
}

test('acceptance 7: G transposed by +2 is shown as A, and the song remembers', async ({
  open,
}) => {
  const page = await open();
  const firstBar = page.getByTestId('bar').first();
  await openSong(page, 'ayacuho', 'Adiós');
  await expect(firstBar).toHaveText('G');
  await button(page, 'Increase Transpose').click({ clickCount: 2 });
  await expect(firstBar).toHaveText('A');

  await button(page, 'Increase Capo').click({ clickCount: 2 });
  await button(page, 'Decrease Tempo').click();
  await page.getByRole('checkbox').click();
  await page.reload();
  await openSong(page, 'adios', 'Adiós');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(text(page, 'B minor')).toBeVisible();
  await expect(text(page, '95%')).toBeVisible();
  await firstBar.getByRole('button', { name: 'G' }).click();
  await expect(
    text(page, 'Count the frets from the capo at 2. It sounds as A.'),
  ).toBeVisible();
});

test('the play-along moves its highlight, keeps it in view, and stops on leaving', async ({
  open,
}) => {
  const page = await open({
    viewport: { width: 360, height: 640 },
    stored: {
      songPrefs: [
        { songId: 'sobre-las-olas', transpose: 0, capo: 0, tempoPct: 150 },
      ],
    },
  });
  await openSong(page, 'olas', 'Sobre');
  await button(page, 'Play along').click();
  const currentBar = () =>
    page
      .getByTestId('bar')
      .evaluateAll(bars => bars.findIndex(bar => bar.ariaCurrent === 'true'));
  for (const bar of [0, 8]) {
    await expect.poll(currentBar).toBeGreaterThanOrEqual(bar);
    await expect(
      page.locator('[data-testid=bar][aria-current=true]'),
    ).toBeInViewport();
  }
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
  await page.getByLabel('Search songs').fill('qqqq');
  await expect(text(page, 'No song matches')).toBeVisible();
});
