import type { Steps } from './steps';

export async function tuner(steps: Steps): Promise<void> {
  const { t, look, press, visit, dialog, visitScreen, openTab } = steps;
  await openTab('tune');
  await press(t('music.string', { string: 4 }));
  await look('tune');
  await press(t('tuner.tools.tone'), 'switch');
  await press(t('tuner.tools.menu'));
  await look('tuner-menu');
  await press(t('tuner.tools.trace'), 'switch');
  await look('trace');
  await press(t('tuner.tools.menu'));
  await visitScreen('Chromatic');
  await visit('Temple', 'Tunings', async () => {
    await visit(t('common.editNamed', { name: 'Temple' }), 'TuningEditor');
    await steps.scrollToEnd();
    await dialog('Walaycho (+7)', 'risky-tuning', 'radio');
  });
}
