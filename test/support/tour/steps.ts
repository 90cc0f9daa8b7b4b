import type { Page } from '@playwright/test';
import { createTranslator } from '../../../locales';
import type { en } from '../../../locales/en';
import type { Language } from '../../../model/language';
import { scrollDown } from '../browser';

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';
type Action = () => Promise<unknown>;

export interface Hooks {
  look?(screen: string): Promise<void>;
  beforeTap?: Action;
}

export type Steps = ReturnType<typeof createSteps>;

/** The moves that every area's tour is written in. */
export function createSteps(
  page: Page,
  language: Language,
  { look = async () => {}, beforeTap = async () => {} }: Hooks,
) {
  const { t } = createTranslator(language);
  const app = page.locator('#root, [role=dialog]');
  const press = async (name: string | RegExp, role: Role = 'button') => {
    await beforeTap();
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[()+.]/g, '\\$&')}`)
        : name;
    await app.getByRole(role, { name: pattern }).first().click();
  };
  const scrollToEnd = async () => {
    await beforeTap();
    await scrollDown(page);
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
  const openTab = (name: keyof typeof en.common.tabs) =>
    press(t(`common.tabs.${name}`), 'tab');
  const playAndStop = (name: string) => async () => {
    await press(name);
    await press(t('common.stop'));
  };
  return {
    page,
    app,
    language,
    t,
    look,
    beforeTap,
    press,
    scrollToEnd,
    visit,
    dialog,
    visitScreen,
    openTab,
    playAndStop,
  };
}
