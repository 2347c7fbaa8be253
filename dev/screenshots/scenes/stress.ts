import type { Scene, SceneContext } from '../scene';

/** 60 characters. */
const LONG_NAME = 'Công ty Trách nhiệm hữu hạn Thương mại Dịch vụ Hoàng Gia Lộc';
const LONG_DESCRIPTION = 'Trang trí trọn gói sảnh tiệc cưới, cổng hoa và 120 bàn khách';
const LONG_ADDRESS = 'Tầng 18, tòa nhà Saigon Centre, 65 Lê Lợi, phường Sài Gòn, TP. Hồ Chí Minh';

async function enterOrder({ t, captureScreen, tapControl, typeText }: SceneContext): Promise<void> {
  await tapControl(t('common.newOrder'));
  await typeText(t('wizard.phone'), '02838229999');
  await typeText(t('wizard.name'), LONG_NAME);
  await tapControl(t('wizard.steps.product'));
  await typeText(t('wizard.description'), LONG_DESCRIPTION);
  await typeText(t('wizard.unitPrice'), '9876543000');
  await tapControl(t('wizard.steps.delivery'));
  // A past time puts the order at the top of Today.
  await tapControl(t('common.tomorrow'));
  await tapControl('07:00');
  await tapControl(t('common.today'));
  await typeText(t('wizard.recipientName'), LONG_NAME);
  await typeText(t('wizard.recipientPhone'), '0915550142');
  await typeText(t('wizard.address'), LONG_ADDRESS);
  await tapControl(t('wizard.steps.payment'));
  await typeText(t('payments.kind.deposit'), '1234567000');
  await captureScreen('wizard');
  await tapControl(t('wizard.saveOrder'));
}

/** Follows one order with a 60-character name and a 10-digit amount through the screens. */
async function showLongValues(context: SceneContext): Promise<void> {
  const { t, captureScreen, findId, openScreen, scrollToText, tapControl, typeText, waitForText } =
    context;
  await enterOrder(context);
  await waitForText(t('orderDetail.activitySection'));
  await captureScreen('order');
  await scrollToText(t('payments.record'));
  await captureScreen('order-payment');
  await tapControl(t('orderDetail.invoice'));
  await waitForText(t('invoice.share'));
  await captureScreen('invoice');

  await openScreen('Tabs', { screen: 'Today' });
  await captureScreen('today');
  await openScreen('Debts');
  await scrollToText(LONG_NAME);
  await captureScreen('debts');
  await openScreen('Statement', {
    customerId: await findId(`customers WHERE name = '${LONG_NAME}'`),
  });
  await waitForText(t('invoice.statement.date'));
  await captureScreen('statement');

  await openScreen('Tabs', { screen: 'Customers' });
  await typeText(t('customers.search'), 'cong ty');
  await waitForText(LONG_NAME);
  await captureScreen('customers');
  await tapControl(LONG_NAME);
  await waitForText(t('customers.lifetimeSpend'));
  await captureScreen('customer');
  await openScreen('Tabs', { screen: 'Stats' });
  await waitForText(t('stats.revenueChart.day'));
  await captureScreen('stats');
}

export const scenes: Scene[] = [{ shop: 'normalDay', run: showLongValues }];
