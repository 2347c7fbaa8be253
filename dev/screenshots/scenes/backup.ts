import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

/** Offers the first `fraction` of the latest backup to the next file picker. */
function queueLatestBackup(page: Page, fraction = 1): Promise<void> {
  return page.evaluate((value) => {
    const { documentStorage, fileSharer } = window.posybook.services;
    const content = documentStorage.files.get(fileSharer.sharedFiles.at(-1)?.uri ?? '');
    if (content) documentStorage.queueDocument(content.slice(0, content.length * value));
  }, fraction);
}

function setReadPaused(page: Page, isReadPaused: boolean): Promise<unknown> {
  return page.evaluate(
    (value) => void Object.assign(window.posybook.services.sqlDriver, { isReadPaused: value }),
    isReadPaused,
  );
}

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, page, captureScreen, openScreen, tapControl, waitForText }) {
      await page.evaluate(() => window.posybook.writeSetting('lastBackupAt', null));
      await waitForText(t('backup.promptMessage'));
      await captureScreen('prompt');
      await openScreen('Backup');
      await waitForText(t('backup.orders'));
      await captureScreen('never');

      await setReadPaused(page, true);
      await tapControl(t('backup.start'));
      await captureScreen('creating');
      await setReadPaused(page, false);
      await waitForText(t('backup.lastToday'));
      await captureScreen('done');

      await tapControl(t('backup.restore.entry'));
      await captureScreen('restore-intro');
      await queueLatestBackup(page, 0.5);
      await tapControl(t('backup.restore.choose'));
      await waitForText(t('backup.refusal.truncated.title'));
      await captureScreen('restore-refused');
      await queueLatestBackup(page);
      await tapControl(t('backup.restore.chooseAnother'));
      await waitForText(t('backup.restore.mergeNote'));
      await captureScreen('restore-preview');

      await page.evaluate(() => window.posybook.loadDemoShop('peakDay'));
      await waitForText(t('today.toDeliver'));
      await page.evaluate(async () => {
        await window.posybook.queryRows(`UPDATE shops SET id = 'other-shop' RETURNING id`);
      });
      await openScreen('Restore');
      await queueLatestBackup(page);
      await tapControl(t('backup.restore.choose'));
      await waitForText(t('backup.otherShop.title'));
      await captureScreen('restore-other-shop');
      await tapControl(t('backup.restore.combine'));
      await waitForText(t('backup.otherShop.combine'));
      await captureScreen('restore-combine');
    },
  },
];
