import type { Steps } from './steps';

const SHEET = `Luna del cerro
Capo 2

Intro: la  DO  MI7  la

la           DO     SOL/SI
Sube la luna por el cerro alto
MI7            la
y el río canta sin parar (bis)

Estribillo:
|: FA | DO SOL7 | 3/4 DOadd9 | H7 :|

Baja la luna por la quebrada`;

export async function songs(steps: Steps): Promise<void> {
  const {
    app,
    t,
    look,
    press,
    visit,
    dialog,
    visitScreen,
    openTab,
    playAndStop,
  } = steps;
  const bar = (number: number) => `${t('songs.bar')} ${number},`;
  const search = app.getByRole('textbox');
  await openTab('songs');
  await look('songs');
  await steps.beforeTap();
  await search.pressSequentially('condor', { delay: 200 });
  await visit('El cóndor', 'Song', async () => {
    await press(t('songs.favourite', { title: '' }), 'checkbox');
    for (const setting of ['capo', 'strum', 'tempo', 'key'] as const) {
      await press(t(`songs.text.${setting}`));
      await look(setting);
    }
    await press(t('common.increase', { label: t('songs.transpose') }));
    await press(t('songs.text.key'));
    await dialog(bar(1), 'bar');
    await dialog(t('songs.melody'), 'melody');
    await press(t('songs.loop.name'), 'switch');
    await look('loop-choice');
    await press(bar(1));
    await press(bar(2));
    await look('loop');
    await playAndStop(t('songs.playAlong'))();
    await visitScreen('Stand', () =>
      press(t('common.increase', { label: t('songs.typeSize') })),
    );
  });
  await visit(t('songs.new'), 'SongEditor', async () => {
    await dialog(t('songs.text.strum'), 'strums');
    await dialog(t('songs.help.title'), 'chart-help');
    await steps.beforeTap();
    await app
      .getByRole('textbox', { name: t('songs.editor.chart') })
      .fill(SHEET);
    await look('preview');
    await press(t('common.save'));
    await look('own-song');
    await press(t('songs.actions'));
    await look('actions');
  });
}
