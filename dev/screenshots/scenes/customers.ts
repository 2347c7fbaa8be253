import type { Scene } from '../scene';

const LONG_NAME = 'Công ty Trách nhiệm hữu hạn Sự kiện và Truyền thông An Phú Mỹ';

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, captureScreen, openScreen, tapControl, typeText, waitForText }) {
      await openScreen('Tabs', { screen: 'Customers' });
      await waitForText(t('common.orderCount', { count: 2 }));
      await captureScreen('list');
      await typeText(t('customers.search'), 'zzz');
      await waitForText(t('customers.noMatchTitle'));
      await captureScreen('no-match');
      await typeText(t('customers.search'), 'an phu');
      await waitForText('Công ty An Phú');
      await captureScreen('search');

      await tapControl('Công ty An Phú');
      await waitForText(t('customers.lifetimeSpend'));
      await captureScreen('detail');
      await tapControl(t('customers.edit'));
      await typeText(t('customers.name'), LONG_NAME);
      await typeText(t('customers.phone'), '0901');
      await tapControl(t('common.save'));
      await waitForText(t('validation.phone.too_short'));
      await captureScreen('edit-invalid');
      await typeText(t('customers.phone'), '02838472916');
      await tapControl(t('common.save'));
      await waitForText(LONG_NAME);
      await captureScreen('detail-long-name');

      await tapControl(t('common.more'));
      await captureScreen('menu');
      await tapControl(t('customers.delete'));
      await waitForText(t('customers.hasOrdersTitle'));
      await captureScreen('delete-refused');
      await tapControl(t('customers.merge'));
      await waitForText(t('customers.mergePrompt', { name: LONG_NAME }));
      await typeText(t('customers.search'), 'thu ha');
      await waitForText('090 123 4567');
      await captureScreen('merge');
      await tapControl('090 123 4567');
      await waitForText(t('customers.mergeConfirmTitle', { target: 'Nguyễn Thu Hà' }));
      await captureScreen('merge-confirmation');
    },
  },
  {
    shop: 'emptyShop',
    async run({ t, captureScreen, openScreen, waitForText }) {
      await openScreen('Tabs', { screen: 'Customers' });
      await waitForText(t('customers.emptyTitle'));
      await captureScreen('empty');
      await openScreen('CustomerDetail', { customerId: 'missing' });
      await waitForText(t('customers.missingTitle'));
      await captureScreen('missing');
    },
  },
];
