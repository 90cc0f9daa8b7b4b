import { LESSONS } from '../../../content/lessons';
import type { Steps } from './steps';

export async function learn(steps: Steps): Promise<void> {
  const { language, t, look, press, visit, openTab } = steps;
  await openTab('learn');
  await look('learn');
  await visit(t('learn.course', { order: 3 }), 'Course', async () => {
    for (const lesson of [LESSONS[27], LESSONS[32]]) {
      await visit(lesson.title[language], lesson.id, async () => {
        await press(/ BPM$/);
        await look(`${lesson.id}-example`);
        await press(t('learn.markComplete'));
      });
    }
  });
}
