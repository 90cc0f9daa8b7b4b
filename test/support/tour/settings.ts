import type { Steps } from './steps';

export async function settings(steps: Steps): Promise<void> {
  const { t, look, press, visitScreen, openTab } = steps;
  await openTab('more');
  await look('more');
  await visitScreen('Settings', async () => {
    await press(t('settings.palettes.sky'), 'radio');
    await press(t('settings.leftHanded'), 'switch');
    await visitScreen('About');
  });
}
