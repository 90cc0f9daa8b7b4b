import { test as base, expect, type Page } from '@playwright/test';
import { launchPhone, type Phone, type PhoneOptions } from '../support/browser';

type Open = (
  options?: PhoneOptions & { beforeLoad?: () => void },
) => Promise<Page>;

/** `open` starts the app. A test fails if the app logs an error or a warning. */
export const test = base.extend<{ open: Open }>({
  open: async ({ baseURL }, provide) => {
    const phones: Phone[] = [];
    await provide(async ({ beforeLoad, ...options } = {}) => {
      const phone = await launchPhone(baseURL, options);
      phones.push(phone);
      phone.page.setDefaultTimeout(30_000);
      if (beforeLoad) {
        await phone.page.addInitScript(beforeLoad);
      }
      await phone.page.goto('/');
      await phone.page.getByRole('tablist').waitFor();
      return phone.page;
    });
    await Promise.all(phones.map(phone => phone.close()));
    // Reanimated remarks on reduced motion in development builds.
    const problems = phones.flatMap(phone => phone.problems);
    expect(
      problems.filter(
        problem => !problem.includes('Reduced motion setting is enabled'),
      ),
    ).toEqual([]);
  },
});

export { expect };

const byRole = role => (page: Page, name: string | RegExp) =>
  page.getByRole(role, { name, exact: true });
export const button = byRole('button');
export const tab = byRole('tab');
export const radio = byRole('radio');
export const toggle = byRole('switch');
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

/** Opens More, then each named row in turn. */
export async function openFromMore(page: Page, ...rows: string[]) {
  await tab(page, 'More').click();
  await tab(page, 'More').click();
  for (const row of rows) {
    await button(page, new RegExp(`^${row}`)).click();
  }
}
