import type { Scene } from '../scene';
import { waitUntilToastIsGone } from '../waitUntilToastIsGone';

const LARGEST_DEBTOR = `customers ORDER BY (
  SELECT count(*) FROM orders WHERE customer_id = customers.id AND total > paid_amount) DESC`;

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, page, captureScreen, findId, openScreen, tapControl, waitForText }) {
      await openScreen('Debts');
      await waitForText(t('invoice.debts.total'));
      await captureScreen('list');
      await openScreen('Statement', { customerId: await findId(LARGEST_DEBTOR) });
      await captureScreen('statement');
      await tapControl(t('payments.record'));
      await captureScreen('settle');
      await tapControl(t('payments.save'));
      await waitUntilToastIsGone(
        { page },
        new RegExp(`^${t('payments.recorded', { amount: '' })}\\d`),
      );
      await waitForText(t('invoice.statement.settledTitle'));
      await captureScreen('settled');

      const shopId = await findId('shops');
      await page.evaluate(
        (id) => window.posybook.writeChanges([{ type: 'shop', id, fields: { bankAccount: null } }]),
        shopId,
      );
      await openScreen('Invoice', {
        orderId: await findId('orders WHERE total > paid_amount AND cancelled_at IS NULL'),
      });
      await captureScreen('invoice-without-bank');
    },
  },
  {
    shop: 'emptyShop',
    async run({ page, captureScreen, openScreen }) {
      await page.evaluate(() =>
        Object.assign(window.posybook.services.sqlDriver, { isReadPaused: true }),
      );
      await openScreen('Debts');
      await captureScreen('loading');
      await page.evaluate(() =>
        Object.assign(window.posybook.services.sqlDriver, { isReadPaused: false }),
      );
      await captureScreen('empty');
    },
  },
];
