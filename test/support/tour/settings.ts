import type { Steps } from './steps';

export async function settings(steps: Steps): Promise<void> {
  const { page, t, look, press, visitScreen, openTab } = steps;
  await openTab('more');
  await look('more');
  await visitScreen('Settings', async () => {
    await press(t('settings.palettes.sky'), 'radio');
    await press(t('settings.leftHanded'), 'switch');
    await steps.scrollToEnd();
    await look('backup');
    const download = page.waitForEvent('download');
    await press(t('settings.backup.save'));
    const chooser = page.waitForEvent('filechooser');
    await press(t('settings.backup.restore'));
    await (await chooser).setFiles(await (await download).path());
    await page.getByRole('dialog').waitFor();
    await look('restore');
    await press(t('common.cancel'));
    await visitScreen('About');
  });
}
