import type { Steps } from './steps';

export async function tools(steps: Steps): Promise<void> {
  const { page, t, press, visit, dialog, visitScreen, openTab, playAndStop } =
    steps;
  await openTab('more');
  await visitScreen('Simulation', async () => {
    await steps.beforeTap();
    await page.getByTestId('neck').click();
  });
  await visitScreen('Tools', async () => {
    await visitScreen('Scales', playAndStop(t('common.play')));
    await visitScreen('Metronome', () => press(t('common.start')));
    await visitScreen('Drone', () => press(t('common.play')));
    await visitScreen('Recorder', async () => {
      await press('Huayno lento');
      await steps.look('take');
      await dialog(t('recorder.rename', { name: '' }), 'rename');
      await press(t('recorder.record'));
    });
    await steps.look('running');
    await press(t('tools.running.metronome.stop'));
    await press(t('tools.running.drone.stop'));
    // A list at its limit refuses a new take.
    if (await page.getByTestId('running').isVisible()) {
      await press(t('tools.running.recording.stop'));
    }
    await visitScreen('KeyChords', () => press(/^(D|Re)\b/, 'radio'));
    await visitScreen('Fifths', () => press(t('tools.dominant')));
    await visitScreen('Capo', async () => {
      await press(t('tools.capo.key.choice'), 'radio');
      await steps.look('easiest-capos');
    });
    await visitScreen('Overtones', () => press(/Hz/));
    await visitScreen('StringHealth', () =>
      visit(t('tools.strings.log'), 'StringChange'),
    );
  });
}
