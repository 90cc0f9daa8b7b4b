import type { Steps } from './steps';

export async function tuner(steps: Steps): Promise<void> {
  const { t, look, press, visit, dialog, visitScreen, openTab } = steps;
  await openTab('tune');
  await press(t('music.string', { string: 4 }));
  await look('tune');
  await visitScreen('Chromatic');
  await visit('Temple', 'Tunings', async () => {
    await dialog('Walaycho (+7)', 'risky-tuning', 'radio');
    await visit(t('common.editNamed', { name: 'Temple' }), 'TuningEditor');
  });
}
