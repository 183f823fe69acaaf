import path from 'node:path';

import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import { translator } from '@/i18n/i18n';
import type { Language } from '@/lib/settings/settings';

import { doubleTextCss } from './double-text';
import type { Variant } from './variants';

const CONTROLS = ':is(button, [role=tab], [role=radio], [role=checkbox])';
const ON_TOP_SCREEN = ':visible:not([inert] *)';
const SETTLE_MS = 450;

/** Someone holding the workbench, who finds things by their words. */
export type User = {
  page: Page;
  t: TFunction;
  language: Language;
  /** Every console error and uncaught exception so far. */
  errors: string[];
  tap(words: string): Promise<void>;
  openTab(tab: 'index' | 'visits' | 'stats' | 'vault' | 'settings'): Promise<void>;
  back(): Promise<void>;
  type(label: string, text: string): Promise<void>;
  see(words: string): Promise<void>;
  scroll(points: number): Promise<void>;
  /** Presses a button of the workbench's panel. */
  workbench(action: string): Promise<void>;
  shoot(name: string): Promise<void>;
};

export async function newUser(browser: Browser, url: string, variant: Variant, folder: string): Promise<User> {
  const { viewport, insets, colorScheme, language } = variant;
  const t = translator(language);
  const page = await browser.newPage({ viewport, colorScheme, locale: language, deviceScaleFactor: 2 });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.setDefaultTimeout(45_000);

  await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Saving a file would otherwise reload the page in the middle of a tour.
  await page.routeWebSocket('**/hot', () => undefined);
  await page.goto(url, { timeout: 600_000 });
  await page.addStyleTag({ content: '#workbench { display: none }' });
  if (variant.doubleText) await page.addStyleTag({ content: doubleTextCss(t('map.legend')) });

  const shown = (locator: Locator): Locator => locator.and(page.locator(ON_TOP_SCREEN)).last();
  const untilIdle = (): Promise<void> =>
    page.locator(`#workbench[aria-busy=true], [aria-busy=true]${ON_TOP_SCREEN}`).first().waitFor({ state: 'detached' });
  let shots = 0;

  const user: User = {
    page,
    t,
    language,
    errors,
    tap: (words) =>
      shown(
        page
          .locator(CONTROLS, { has: page.getByText(words, { exact: true }) })
          .or(page.locator(`${CONTROLS}[aria-label^="${words}"]`)),
      ).click(),
    openTab: (tab) => page.getByRole('tab', { name: t(`tabs.${tab}`) }).click(),
    back: () => user.tap(t('common.back')),
    type: (label, text) => shown(page.getByLabel(label, { exact: true })).fill(text),
    see: (words) => shown(page.getByText(words)).waitFor(),
    async scroll(points) {
      await page.mouse.move(viewport.width / 2, viewport.height / 2);
      await page.mouse.wheel(0, points);
      await page.waitForTimeout(SETTLE_MS);
    },
    async workbench(action) {
      await page.locator('#workbench').getByText(action, { exact: true }).dispatchEvent('click');
      await untilIdle();
    },
    async shoot(name) {
      await page.waitForTimeout(SETTLE_MS);
      await untilIdle();
      await page.screenshot({ path: path.join(folder, `${String(++shots).padStart(2, '0')}-${name}.png`) });
    },
  };
  return user;
}

/** Opens a screen, takes its picture and comes back. */
export async function lookInto(user: User, words: string, name: string): Promise<void> {
  await user.tap(words);
  await user.shoot(name);
  await user.back();
}

export async function scrollTo(user: User, words: string): Promise<void> {
  const target = user.page.getByText(words).and(user.page.locator(ON_TOP_SCREEN)).first();
  for (let tries = 0; tries < 30 && (await target.count()) === 0; tries++) await user.scroll(600);
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Toasts cover part of the screen, so a tour closes them rather than wait. */
export async function closeToasts({ page, t }: User): Promise<void> {
  const close = page.getByRole('button', { name: t('common.dismiss') });
  while ((await close.count()) > 0) await close.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
}
