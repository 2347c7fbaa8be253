import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, page, captureScreen, openScreen, scrollToText, tapControl, waitForText }) {
      await openScreen('Tabs', { screen: 'Stats' });
      await tapControl(t('stats.previous.month'));
      await waitForText(t('stats.revenueChart.day'));
      await captureScreen('month');
      await scrollToText(t('stats.bestSellers'));
      await captureScreen('month-charts');
      await scrollToText(t('stats.byMethod'));
      await captureScreen('month-payments');

      await tapControl(t('stats.unit.week'));
      await tapControl(t('stats.previous.week'));
      // The comparison with 4–10 October shows once the week has loaded.
      await waitForText(/– 10/);
      // The position lies on Monday's bar, which is not the highest.
      await page
        .getByRole('img', { name: t('stats.revenueChart.day') })
        .click({ position: { x: 60, y: 135 } });
      await captureScreen('week');
      await tapControl(t('stats.unit.quarter'));
      await tapControl(t('stats.previous.quarter'));
      await waitForText(t('stats.revenueChart.week'));
      await captureScreen('quarter');
      await tapControl(t('stats.unit.year'));
      await waitForText(t('stats.revenueChart.month'));
      await captureScreen('year');
    },
  },
  {
    shop: 'emptyShop',
    async run({ t, captureScreen, openScreen, waitForText }) {
      await openScreen('Tabs', { screen: 'Stats' });
      await waitForText(t('stats.emptyTitle'));
      await captureScreen('empty');
    },
  },
];
