import type { Steps } from './steps';

export async function chords(steps: Steps): Promise<void> {
  const { t, press, visit, visitScreen, openTab } = steps;
  await openTab('more');
  await visitScreen('Chords', async () => {
    await press(/^(G|Sol)♯/, 'radio');
    await press(t('music.types.m7b5.name'), 'radio');
    await press(t('common.play'));
    await visit(t('chords.fingersOf', { shape: 1 }), 'Fingering', () =>
      press(t('chords.nextFinger')),
    );
    await visitScreen('ChordCheck');
    await visitScreen('ShapeDrill', () => press(t('common.check')));
  });
}
