import type { Page } from 'playwright-core';

import type { PlanId } from '../../../src/domain/entitlement';
import type { FakeBiometricAuthenticator } from '../../../test/fakes/appLock';
import type { FakeBilling } from '../../../test/fakes/billing';
import type { Scene } from '../scene';

async function configureBilling(page: Page, values: Partial<FakeBilling>): Promise<void> {
  await page.evaluate(
    (fields) => void Object.assign(window.posybook.services.billing, fields),
    values,
  );
}

async function configureBiometrics(
  page: Page,
  values: Partial<FakeBiometricAuthenticator>,
): Promise<void> {
  await page.evaluate(
    (fields) => void Object.assign(window.posybook.services.biometricAuthenticator, fields),
    values,
  );
}

function setPlan(page: Page, planId: PlanId | null): Promise<void> {
  return page.evaluate((id) => window.posybook.services.billing.setPlan(id), planId);
}

/** The browser reports its tab's visibility as the app state. */
async function reopenApp(page: Page): Promise<void> {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

const plansScene: Scene = {
  shop: 'emptyShop',
  async run({ t, page, captureScreen, openScreen, scrollToText, tapControl, waitForText }) {
    await openScreen('Export');
    await waitForText(t('pro.features.export.lockedTitle'));
    await captureScreen('locked-feature');

    await configureBilling(page, { isReachable: false });
    await tapControl(t('pro.seePlans'));
    await waitForText(t('pro.unreachableTitle'));
    await captureScreen('plans-unreachable');

    await configureBilling(page, { isReachable: true });
    await tapControl(t('common.retry'));
    await waitForText(t('pro.choosePlan'));
    await captureScreen('plans');
    await scrollToText(t('pro.renewalTerms'));
    await captureScreen('plans-terms');

    for (const purchaseOutcome of ['cancelled', 'failed', 'pending', 'purchased'] as const) {
      await configureBilling(page, { purchaseOutcome });
      await tapControl(t('pro.plans.yearly.action', { price: '799.000đ' }));
      await waitForText(t(`pro.outcomes.${purchaseOutcome}`));
      await captureScreen(`plans-${purchaseOutcome}`);
    }

    await openScreen('Export');
    await waitForText(t('report.emptyTitle'));
    await captureScreen('export-empty');

    await configureBilling(page, { plans: [] });
    await page.evaluate(() =>
      Object.assign(window.posybook.services.appInfo, { platform: 'android' }),
    );
    await setPlan(page, null);
    await tapControl(t('pro.seePlans'));
    await waitForText(t('pro.notOnSaleTitle'));
    await captureScreen('plans-android');
  },
};

const featuresScene: Scene = {
  shop: 'normalDay',
  async run({ t, page, captureScreen, openScreen, scrollToText, tapControl, waitForText }) {
    await openScreen('About');
    await captureScreen('about');
    await scrollToText(t('about.topics.sync.condition'));
    await captureScreen('about-end');

    await setPlan(page, 'monthly');
    await openScreen('Export');
    await waitForText(t('report.contents'));
    await captureScreen('export');
    await page.evaluate(() =>
      Object.assign(window.posybook.services.sqlDriver, { isReadPaused: true }),
    );
    await tapControl(t('report.export'));
    await captureScreen('export-progress');
    const download = page.waitForEvent('download');
    await page.evaluate(() =>
      Object.assign(window.posybook.services.sqlDriver, { isReadPaused: false }),
    );
    await download;

    await configureBiometrics(page, { isEnrolled: false });
    await openScreen('Settings');
    await scrollToText(t('pro.name'));
    await captureScreen('settings-no-biometrics');

    await configureBiometrics(page, { isEnrolled: true });
    await reopenApp(page);
    await tapControl(t('pro.features.appLock.title'));
    await page
      .getByRole('switch', { name: t('pro.features.appLock.title'), checked: true })
      .waitFor();
    await tapControl(t('settings.language'));
    await configureBiometrics(page, { result: 'failure' });
    await reopenApp(page);
    await waitForText(t('appLock.deniedMessage'));
    await captureScreen('lock-over-sheet');

    await configureBiometrics(page, { result: 'success' });
    await setPlan(page, null);
    await tapControl(t('appLock.unlock'));
    await waitForText(t('appLock.paused.title'));
    await captureScreen('lock-paused');
    await tapControl(t('appLock.continue'));
    await captureScreen('sheet-after-unlock');
    await tapControl(t('common.close'));
    await captureScreen('settings-lapsed');
    await openScreen('Tabs');
    await waitForText(t('pro.lapse.title'));
    await captureScreen('lapse-notice');
  },
};

const faultScene: Scene = {
  shop: 'emptyShop',
  async run({ t, page, errors, captureScreen, openScreen, waitForText }) {
    await page.evaluate(() => {
      window.posybook.services.billing.getPlans = () => new Promise(() => undefined);
    });
    await openScreen('Plans');
    await waitForText(t('pro.tagline'));
    await captureScreen('plans-loading');

    // The shop profile reads the device's region while it renders.
    const errorCount = errors.length;
    await page.evaluate(() => {
      window.posybook.services.deviceLocale.getRegionCode = () => {
        throw new Error('Simulated render error.');
      };
    });
    await openScreen('ShopProfile');
    await waitForText(t('about.crash.title'));
    await captureScreen('recovery');
    errors.splice(errorCount);
  },
};

export const scenes: Scene[] = [plansScene, featuresScene, faultScene];
