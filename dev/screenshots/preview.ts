import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import type { Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import type { RootStackParamList } from '../../src/navigation/types';
import type { DemoScenario } from '../demo';

export type ShopSetup = 'freshInstall' | 'emptyShop' | DemoScenario;

/** Drives one phone-sized browser context, which has a database of its own. */
export interface Preview {
  page: Page;
  language: Language;
  t: TFunction;
  /** Uncaught errors and console errors of the page. */
  errors: string[];
  /** The first visible control whose accessible name contains `name`. An exact match comes first. */
  findControl(name: string): Promise<Locator>;
  tapControl(name: string): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  scrollToText(text: string | RegExp): Promise<void>;
  openScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void>;
  /** Returns the id in the first row of `SELECT id FROM <clause>`. */
  findId(clause: string): Promise<string>;
}

const LOCALES: Record<Language, string> = { vi: 'vi-VN', en: 'en-US' };
const NORMAL_DAY_TIME = Date.parse('2027-10-18T09:41:00+07:00');
const PEAK_DAY_TIME = Date.parse('2027-03-08T09:41:00+07:00');
const CONTROL_ROLES = ['button', 'tab', 'checkbox', 'radio', 'switch', 'link'] as const;
const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 240_000;

export async function openPreview(
  browser: Browser,
  url: string,
  { language = 'en', shop }: { language?: Language; shop: ShopSetup },
): Promise<Preview> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: LOCALES[language],
    timezoneId: 'Asia/Ho_Chi_Minh',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Keeps a development server from reloading the page when a file changes.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);

  const preview = createPreview(await context.newPage(), language);
  await preview.page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await preview.waitForText('Posybook').catch((error: Error) => {
    throw new Error(`The preview did not start: ${preview.errors.join('\n')}`, { cause: error });
  });
  await setUpShop(preview, shop);
  return preview;
}

async function setUpShop(preview: Preview, shop: ShopSetup): Promise<void> {
  const { page, t } = preview;
  const time = shop === 'peakDay' ? PEAK_DAY_TIME : NORMAL_DAY_TIME;
  await page.evaluate((value) => window.posybook.services.clock.setTime(value), time);
  if (shop === 'freshInstall') return;

  if (shop === 'emptyShop') {
    const fields = {
      name: 'Tiệm Hoa Mộc Lan',
      phone: null,
      currency: 'VND',
      bankAccount: null,
      reminderLeadMin: 60,
      createdAt: time,
    };
    await page.evaluate(
      (value) =>
        window.posybook.writeChanges([{ type: 'shop', id: crypto.randomUUID(), fields: value }]),
      fields,
    );
    await preview.waitForText(t('today.emptyTitle'));
  } else {
    await page.evaluate((scenario) => window.posybook.loadDemoShop(scenario), shop);
    await preview.waitForText(t('today.toDeliver'));
  }
}

export function createPreview(page: Page, language: Language): Preview {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  function locateControls(name: string, exact: boolean): Locator {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact })).reduce(
      (all, locator) => all.or(locator),
    );
  }

  async function findControl(name: string): Promise<Locator> {
    await locateControls(name, false).first().waitFor();
    // An open sheet covers the screen, and its controls are the last in the document.
    const isSheetOpen = (await page.getByRole('dialog').count()) > 0;
    const isExact = (await locateControls(name, true).count()) > 0;
    const controls = locateControls(name, isExact);
    return isSheetOpen ? controls.last() : controls.first();
  }

  function locateText(text: string | RegExp): Locator {
    return page.getByText(text).filter({ visible: true }).last();
  }

  return {
    page,
    language,
    t: createI18n(language).t,
    errors,
    findControl,
    tapControl: async (name) => (await findControl(name)).click(),
    typeText: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .filter({ visible: true })
        .last()
        .fill(text),
    waitForText: (text) => locateText(text).waitFor(),
    scrollToText: (text) =>
      locateText(text).evaluate((element) => element.scrollIntoView({ block: 'start' })),
    openScreen: (name, params) =>
      page.evaluate(
        (payload) => window.posybook.navigation.dispatch({ type: 'NAVIGATE', payload }),
        { name, params, pop: true },
      ),
    async findId(clause) {
      const [row] = await page.evaluate(
        (sql) => window.posybook.queryRows<{ id: string }>(sql),
        `SELECT id FROM ${clause}`,
      );
      if (!row) throw new Error(`No row matches: ${clause}`);
      return row.id;
    },
  };
}
