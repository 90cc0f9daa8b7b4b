import type { Page } from '@playwright/test';
import { DRILLS } from '../../content/drillList';
import { LESSONS } from '../../content/lessons';
import { createTranslator } from '../../locales';
import type { en } from '../../locales/en';
import type { Language } from '../../model/language';
import { RECORD_NAMES } from '../../model/records';
import fixture from '../fixtures/store-v1.json';
import type { Stored } from './stored';

export const FILLED: Stored = Object.fromEntries(
  RECORD_NAMES.map(name => [name, fixture[`clavija.${name}.v1`]]),
);

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';
type Action = () => Promise<unknown>;

interface Hooks {
  look?(screen: string): Promise<void>;
  beforeTap?: Action;
}

/** Goes through every screen and dialog of an app that started with FILLED, and uses each one's main controls. */
export async function tour(
  page: Page,
  language: Language,
  { look = async () => {}, beforeTap }: Hooks,
): Promise<void> {
  const { t } = createTranslator(language);
  const app = page.locator('#root, [role=dialog]');
  const press = async (name: string | RegExp, role: Role = 'button') => {
    await beforeTap?.();
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[()+.]/g, '\\$&')}`)
        : name;
    await app.getByRole(role, { name: pattern }).first().click();
  };
  const visit = async (name: string, screen: string, within?: Action) => {
    await press(name);
    await look(screen);
    await within?.();
    await press(t('common.back'));
  };
  const dialog = async (name: string, screen: string, role?: Role) => {
    await press(name, role);
    await look(screen);
    await press(new RegExp(`^(${t('common.cancel')}|${t('common.close')})`));
  };
  const visitScreen = (screen: keyof typeof en.screens, within?: Action) =>
    visit(t(`screens.${screen}`), screen, within);
  const openTab = async (name: keyof typeof en.common.tabs) => {
    await press(t(`common.tabs.${name}`), 'tab');
    await look(name);
  };
  const playAndStop = (name: string) => async () => {
    await press(name);
    await press(t('common.stop'));
  };

  await press(t('music.string', { string: 4 }));
  await look('tune');
  await visitScreen('Chromatic');
  await visit('Temple', 'Tunings', async () => {
    await dialog('Walaycho (+7)', 'risky-tuning', 'radio');
    await visit(t('common.editNamed', { name: 'Temple' }), 'TuningEditor');
  });

  await openTab('learn');
  await visit(t('learn.course', { order: 3 }), 'Course', async () => {
    for (const lesson of [LESSONS[27], LESSONS[32]]) {
      await visit(lesson.title[language], lesson.id, async () => {
        await press(/ BPM$/);
        await look(`${lesson.id}-example`);
        await press(t('learn.markComplete'));
      });
    }
  });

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
      } else if (id === 'ear') {
        for (let left = 10; left > 0; left--) {
          await press(t('music.types.m.name'));
          await press(t(left > 1 ? 'common.next' : 'practice.seeResults'));
        }
        await look('results');
      }
    });
  }

  await openTab('songs');
  await app.getByRole('textbox').pressSequentially('adios', { delay: 200 });
  await visit('Adiós', 'Song', async () => {
    await press(t('songs.favourite', { title: '' }), 'checkbox');
    await press(t('common.increase', { label: t('songs.transpose') }));
    await playAndStop(t('songs.playAlong'))();
    await page.getByTestId('bar').nth(12).scrollIntoViewIfNeeded();
    await look('chart');
    await dialog(
      await page.getByTestId('bar').nth(3).innerText(),
      'song-chord',
    );
  });

  await openTab('more');
  await visitScreen('Chords', async () => {
    await press(/^(G|Sol)♯/, 'radio');
    await press(t('music.types.m7b5.name'), 'radio');
    await press(t('common.play'));
    await visit(t('chords.fingersOf', { shape: 1 }), 'Fingering', () =>
      press(t('chords.nextFinger')),
    );
    await visitScreen('ShapeDrill', () => press(t('common.check')));
  });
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
  await visitScreen('Settings', async () => {
    await press(t('settings.palettes.sky'), 'radio');
    await press(t('settings.leftHanded'), 'switch');
    await visitScreen('About');
  });
  await openTab('tune');
}
