import type { Locale, Session } from '@potato/core';
import axe from 'axe-core';
import { createInstance } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { en } from '../../apps/mobile/src/i18n/en/index.ts';
import { es } from '../../apps/mobile/src/i18n/es/index.ts';
import { hi } from '../../apps/mobile/src/i18n/hi/index.ts';
import { pt } from '../../apps/mobile/src/i18n/pt/index.ts';

const SCREEN = { width: 360, height: 640 };

/** The app's own texts by key, so that one test can run in any language. */
export function textsIn(locale: Locale) {
  const i18n = createInstance();
  const translation = { en, es, pt, hi }[locale];
  void i18n.init({
    lng: locale,
    resources: { [locale]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (key: string, values?: Record<string, unknown>) => i18n.t(key, values) as string;
}

async function seriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** The web app on a small phone. */
export async function openPhone(browser: Browser, url: string, locale: Locale, session?: Session) {
  const stored = { name: 'session', value: JSON.stringify({ version: 1, state: session }) };
  const context = await browser.newContext({
    viewport: SCREEN,
    deviceScaleFactor: 2,
    locale,
    storageState: session && { cookies: [], origins: [{ origin: url, localStorage: [stored] }] },
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const crashes: Error[] = [];
  page.on('pageerror', (error) => crashes.push(error));
  await page.goto(url);

  const t = textsIn(locale);
  const control = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).last();
  // Screens behind the one in front stay in the page, hidden from screen readers.
  const inFront = page.locator(':visible:not([aria-hidden="true"] *)');
  const text = (words: string | RegExp) => page.getByText(words).and(inFront);

  return {
    page,
    context,
    crashes,
    t,
    text,
    control,
    part: (testId: string): Locator => page.getByTestId(testId).and(inFront),
    see: (words: string | RegExp) => text(words).first().waitFor(),
    tap: (name: string | RegExp) => control('button', name).click(),
    choose: (name: string | RegExp) => control('radio', name).click(),
    type: (label: string, words: string) => control('textbox', label).fill(words),
    openTab: (tab: string) => control('tab', t(`common.tabs.${tab}`)).click(),
    expectAccessible: async () => expect(await seriousViolations(page)).toEqual([]),
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
