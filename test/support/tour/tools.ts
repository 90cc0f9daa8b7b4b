import type { Steps } from './steps';

export async function tools(steps: Steps): Promise<void> {
  const { page, t, press, visit, dialog, visitScreen, openTab, playAndStop } =
    steps;
  await openTab('more');
  await visitScreen('Simulation', () => page.getByTestId('neck').click());
  await visitScreen('Tools', async () => {
    await visitScreen('Metronome', playAndStop(t('common.start')));
    await visitScreen('Drone', playAndStop(t('common.play')));
    await visitScreen('Scales', () => press(t('common.play')));
    for (const tool of ['KeyChords', 'Fifths', 'Capo'] as const) {
      await visitScreen(tool, () => press(/^(D|Re)\b/, 'radio'));
    }
    await visitScreen('Overtones', () => press(/Hz/));
    await visitScreen('Recorder', async () => {
      await playAndStop(t('recorder.record'))();
      await press('Huayno lento');
      await dialog(t('recorder.rename', { name: '' }), 'rename');
    });
    await visitScreen('StringHealth', () =>
      visit(t('tools.strings.log'), 'StringChange'),
    );
  });
}
