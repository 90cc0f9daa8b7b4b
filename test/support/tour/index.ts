import type { Page } from '@playwright/test';
import type { Language } from '../../../model/language';
import fixture from '../../fixtures/store-v1.json';
import type { Stored } from '../stored';
import { chords } from './chords';
import { learn } from './learn';
import { practice } from './practice';
import { settings } from './settings';
import { songs } from './songs';
import { createSteps, type Hooks } from './steps';
import { tools } from './tools';
import { tuner } from './tuner';

export const FILLED: Stored = Object.fromEntries(
  Object.entries(fixture).map(([key, value]) => [key.split('.')[1], value]),
);

/** Each area opens its own tab and ends on that tab's first screen, so it runs alone or after any other. */
const TOURS = { tuner, learn, practice, songs, chords, tools, settings };

type Area = keyof typeof TOURS;

export const AREAS = Object.keys(TOURS) as Area[];

/** Goes through the screens and dialogs of an app that started with FILLED, and uses each one's main controls. */
export async function tour(
  page: Page,
  language: Language,
  hooks: Hooks,
  areas: Area[] = AREAS,
): Promise<void> {
  const steps = createSteps(page, language, hooks);
  for (const area of areas) {
    await TOURS[area](steps);
  }
  await steps.openTab('tune');
}
