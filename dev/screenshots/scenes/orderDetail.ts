import type { Scene } from '../scene';
import { waitUntilToastIsGone } from '../waitUntilToastIsGone';

const DEMO_ORDER = `orders WHERE status = 'in_progress'
  AND customer_id = (SELECT id FROM customers WHERE phone = '0901234567') ORDER BY due_at`;

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, page, captureScreen, findId, openScreen, scrollToText, tapControl, typeText }) {
      const orderId = await findId(DEMO_ORDER);
      await openScreen('OrderDetail', { orderId });
      await captureScreen('top');
      await scrollToText(t('orderDetail.feedbackSection'));
      await captureScreen('bottom');
      await tapControl(t('common.more'));
      await captureScreen('menu');
      await tapControl(t('payments.cancelOrder'));
      await captureScreen('cancel-paid');
      await tapControl(t('common.close'));

      await openScreen('Invoice', { orderId });
      await captureScreen('invoice');
      await tapControl(t('invoice.deposit'));
      await captureScreen('invoice-deposit');
      await tapControl(t('common.back'));

      await tapControl(t('payments.record'));
      await captureScreen('payment');
      await typeText(t('payments.amount'), '350k');
      await tapControl(t('payments.save'));
      await captureScreen('overpayment');
      await tapControl(t('payments.saveOverpayment'));
      await waitUntilToastIsGone(
        { page },
        new RegExp(`^${t('payments.recorded', { amount: '' })}\\d`),
      );
      await scrollToText(t('payments.record'));
      await captureScreen('overpaid');

      await openScreen('OrderDetail', {
        orderId: await findId("orders WHERE status = 'delivered' AND total > paid_amount"),
      });
      await captureScreen('delivered-unpaid');
      await openScreen('OrderDetail', {
        orderId: await findId('orders WHERE cancelled_at IS NOT NULL'),
      });
      await captureScreen('cancelled');
      await openScreen('OrderDetail', { orderId: 'missing' });
      await captureScreen('missing');
    },
  },
];
