import { byId } from '../../../content/byId';
import courses from '../../../content/courses.json';
import { LESSONS } from '../../../content/lessons';
import type { Steps } from './steps';

/** Between them, these have every kind of block and score. */
const TOURED = {
  'first-steps': ['strings-and-courses', 'first-huayno'],
  neck: ['notes-to-fifth-fret', 'tablature-and-staff', 'plucking'],
};

export async function learn(steps: Steps): Promise<void> {
  const { language, t, look, press, visit, openTab } = steps;
  await openTab('learn');
  await look('learn');
  await visit(t('learn.continue'), 'continued', async () => {
    await steps.scrollToEnd();
    await press(t('learn.loop'), 'switch');
    await press(t('learn.speed', { percent: '' }));
    await press(t('learn.markComplete'));
    await look('completed');
  });
  for (const [courseId, lessonIds] of Object.entries(TOURED)) {
    const { order, title } = byId(courses, courseId);
    await visit(
      `${t('learn.course', { order })} ${title[language]}`,
      courseId,
      async () => {
        for (const id of lessonIds) {
          await visit(byId(LESSONS, id).title[language], id, async () => {
            await steps.scrollToEnd();
            await press(t('learn.listen'));
            await look(`${id}-example`);
          });
        }
      },
    );
  }
}
