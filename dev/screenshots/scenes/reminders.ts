import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, page, captureScreen, openScreen, tapControl, waitForText }) {
      await openScreen('Settings');
      await tapControl(t('reminders.title'));
      await waitForText(t('reminders.leadSection'));
      await captureScreen('settings');

      await page.evaluate(() => {
        window.posybook.services.notificationScheduler.isFailing = true;
      });
      await tapControl(t('formats.minutes', { count: 30 }));
      await waitForText(t('reminders.failure'));
      await captureScreen('failure');
    },
  },
  {
    shop: 'freshInstall',
    async run({ t, page, captureScreen, openScreen, tapControl, waitForText }) {
      await page.evaluate(() => {
        const { notificationScheduler } = window.posybook.services;
        notificationScheduler.permission = 'denied';
        notificationScheduler.openExactAlarmSettings = async () => undefined;
        return window.posybook.loadDemoShop('normalDay');
      });
      await waitForText(t('reminders.blockedTitle'));
      await captureScreen('denied-today');

      await openScreen('Reminders');
      await waitForText(t('reminders.exactAlarms'));
      await captureScreen('denied-android');

      await tapControl(t('reminders.type.before_delivery'));
      await page.getByText(t('reminders.leadSection')).waitFor({ state: 'hidden' });
      await captureScreen('muted');
    },
  },
];
