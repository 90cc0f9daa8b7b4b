import type { Steps } from './steps';

export async function songs(steps: Steps): Promise<void> {
  const { page, app, t, look, press, visit, dialog, openTab, playAndStop } =
    steps;
  await openTab('songs');
  await look('songs');
  await app.getByRole('textbox').pressSequentially('adios', { delay: 200 });
  await visit('Adiós', 'Song', async () => {
    await press(t('songs.favourite', { title: '' }), 'checkbox');
    await press(t('common.increase', { label: t('songs.transpose') }));
    await playAndStop(t('songs.playAlong'))();
    await page.getByTestId('bar').nth(12).scrollIntoViewIfNeeded();
    await look('chart');
    await dialog(
      await page.getByTestId('bar').nth(3).innerText(),
      'song-chord',
    );
  });
}
