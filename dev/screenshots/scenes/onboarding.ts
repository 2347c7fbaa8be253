import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    shop: 'freshInstall',
    async run({ t, page, captureScreen, tapControl, typeText, waitForText }) {
      await captureScreen('welcome');
      await tapControl(t('onboarding.start'));
      await tapControl(t('onboarding.next'));
      await captureScreen('shop-error');
      await typeText(t('settings.shopName'), 'Tiệm Hoa Mộc Lan');
      await tapControl(t('onboarding.next'));
      await captureScreen('bank');
      await tapControl(t('settings.bank.chooseBank'));
      await captureScreen('bank-picker');

      await page.evaluate(() => {
        window.posybook.services.sqlDriver.isOpenFailing = true;
        return window.posybook.restartApp();
      });
      await waitForText(t('startup.failedTitle'));
      await captureScreen('database-failure');
    },
  },
];
