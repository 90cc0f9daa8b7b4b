import type { Page } from '@playwright/test';
import courses from '../../../content/courses.json';
import { DRILLS } from '../../../content/drillList';
import { LESSONS } from '../../../content/lessons';
import { createTranslator } from '../../../locales';
import { RECORD_NAMES } from '../../../model/records';
import fixture from '../../fixtures/store-v1.json';

export const FILLED = Object.fromEntries(
  RECORD_NAMES.map(name => [name, fixture[`clavija.${name}.v1`]]),
);

/** Goes through every screen and dialog of an app that started with FILLED, calling `look` at each. */
export async function tour(
  page: Page,
  language: 'en' | 'es',
  look: (screen: string) => Promise<void>,
) {
  const { t } = createTranslator(language);
  const app = page.locator('#root, [role=dialog]');
  const press = async (name, role = 'button') => {
    const start = new RegExp(`^${name.replace(/[()+.]/g, '\\$&')}`);
    await app.getByRole(role, { name: start }).first().click();
  };
  const back = () => press(t('common.back'));
  const visit = async (name, screen, within = async () => {}) => {
    await press(name);
    await look(screen);
    await within();
    await back();
  };
  const dialog = async (name, screen, role?) => {
    await press(name, role);
    await look(screen);
    await page
      .getByRole('dialog')
      .getByRole('button', {
        name: new RegExp(`${t('common.cancel')}|${t('common.close')}`),
      })
      .click();
  };
  const visitScreen = (screen, within?) =>
    visit(t(`screens.${screen}`), screen, within);
  const openTab = async name => {
    await press(t(`common.tabs.${name}`), 'tab');
    await look(name);
  };

  await look('tune');
  await visitScreen('Chromatic');
  await visitScreen('PairCheck');
  await visit('Temple', 'Tunings', async () => {
    await dialog('Walaycho (+7)', 'risky-tuning', 'radio');
    await visit(t('common.editNamed', { name: 'Temple' }), 'TuningEditor');
  });

  await openTab('learn');
  await visit(
    t('learn.course', { order: courses[2].order }),
    'Course',
    async () => {
      for (const lesson of [LESSONS[27], LESSONS[32]]) {
        await visit(lesson.title[language], lesson.id, async () => {
          await page
            .getByTestId('diagram')
            .first()
            .evaluate(diagram =>
              diagram.parentElement.scrollIntoView({ container: 'nearest' }),
            );
          await look(`${lesson.id}-example`);
        });
      }
    },
  );

  await openTab('practice');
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
      }
      for (let left = id === 'ear' ? 10 : 0; left > 0; left--) {
        await page.getByTestId('option').first().click();
        await press(t(left > 1 ? 'common.next' : 'practice.seeResults'));
      }
      if (id === 'ear') {
        await look('results');
      }
    });
  }

  await openTab('songs');
  await visit('Adiós', 'Song', async () => {
    await page.getByTestId('bar').nth(12).scrollIntoViewIfNeeded();
    await look('chart');
    await dialog(
      await page.getByTestId('bar').nth(3).innerText(),
      'song-chord',
    );
  });

  await openTab('more');
  await visitScreen('Chords', async () => {
    await app.getByRole('radio', { name: /^(G|Sol)♯/ }).click();
    await press(t('music.types.m7b5.name'), 'radio');
    await visit(t('chords.fingersOf', { shape: 1 }), 'Fingering');
    await visitScreen('ShapeDrill');
  });
  await visitScreen('Simulation');
  await visitScreen('Tools', async () => {
    for (const tool of [
      'Metronome',
      'Drone',
      'Scales',
      'KeyChords',
      'Fifths',
      'Capo',
      'Overtones',
    ]) {
      await visitScreen(tool);
    }
    await visitScreen('Recorder', async () => {
      await press('Huayno lento');
      await dialog(t('recorder.rename', { name: '' }), 'rename');
    });
    await visitScreen('StringHealth', () =>
      visit(t('tools.strings.log'), 'StringChange'),
    );
  });
  await visitScreen('Settings', () => visitScreen('About'));
}
