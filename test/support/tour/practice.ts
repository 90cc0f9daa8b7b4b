import { byId } from '../../../content/byId';
import { DRILLS } from '../../../content/drillList';
import type { Steps } from './steps';

export async function practice(steps: Steps): Promise<void> {
  const { app, language, t, look, press, visit, openTab } = steps;
  await openTab('practice');
  await look('practice');
  for (const { id, title } of DRILLS) {
    await visit(title[language], `${id}-setup`, async () => {
      if (id === 'timing') {
        await visit(t('practice.delay.current', { ms: 85 }), 'TapDelay');
      }
      await press(t('common.start'));
      await look(id);
      if (id === 'rhythm' || id === 'reading') {
        await press(
          id === 'rhythm'
            ? t('practice.go')
            : t('music.openCourse', { course: 1 }),
        );
        await app.getByRole('button', { name: t('common.next') }).waitFor();
        await look(`${id}-feedback`);
      } else if (id === 'ear') {
        for (let left = 10; left > 0; left--) {
          await press(t('music.types.m.name'));
          await press(t(left > 1 ? 'common.next' : 'practice.seeResults'));
        }
        await look('results');
      }
    });
  }
  await press(byId(DRILLS, 'changes').title[language]);
  await press(t('practice.useMicrophone'), 'switch');
  await visit(t('common.start'), 'changes-microphone');
}
