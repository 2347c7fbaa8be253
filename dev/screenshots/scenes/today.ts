import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, page, captureScreen, tapControl, waitForText }) {
      await captureScreen('normal-day');
      await tapControl(t('status.advanceOrder', { number: '', status: '' }).split('#')[0] ?? '');
      await waitForText(t('common.undo'));
      await captureScreen('undo');
      await page.getByText(t('common.undo')).waitFor({ state: 'detached' });
      await tapControl(`${t('status.name.new')}:`);
      await captureScreen('filtered');

      await page.evaluate(() =>
        Object.assign(window.posybook.services.sqlDriver, { isReadFailing: true }),
      );
      await tapControl(`${t('status.name.new')}:`);
      await waitForText(t('common.loadFailedTitle'));
      await captureScreen('error');
    },
  },
  { shop: 'peakDay', run: ({ captureScreen }) => captureScreen('peak-day') },
  { shop: 'emptyShop', run: ({ captureScreen }) => captureScreen('empty') },
];
