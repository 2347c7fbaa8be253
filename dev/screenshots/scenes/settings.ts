import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, captureScreen, openScreen, scrollToText, tapControl, typeText }) {
      await openScreen('Settings');
      await captureScreen('top');
      await scrollToText(t('settings.language'));
      await captureScreen('bottom');
      await tapControl(t('settings.language'));
      await captureScreen('language');
      await tapControl(t('common.close'));
      await openScreen('BankDetails');
      await captureScreen('bank');
      await openScreen('ShopProfile');
      await captureScreen('profile');
      await typeText(t('settings.shopName'), 'Hoa Xinh');
      await tapControl(t('common.back'));
      await captureScreen('discard');
    },
  },
];
