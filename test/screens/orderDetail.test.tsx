import { screen } from '@testing-library/react-native';

import { findControl, longPressControl, tapControl, typeText } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';

async function openOrder(fields = {}) {
  const app = await launchApp({ changes: [buildShop(), buildCustomer(), buildOrder(fields)] });
  await openScreen('OrderDetail', { orderId: 'order-1' });
  return app;
}

test('a long press on the stepper steps back', async () => {
  await openOrder({ status: 'delivering' });

  await longPressControl('Status: Delivering');

  expect(await findControl('Status: Awaiting approval')).toBeOnTheScreen();
});

test('a pickup order in Delivering reads Ready for pickup', async () => {
  await openOrder({ status: 'delivering', fulfilment: 'pickup' });
  expect(await findControl('Status: Ready for pickup')).toBeOnTheScreen();
});

test('reopening a cancelled order restores its status', async () => {
  await openOrder({ status: 'in_progress', cancelledAt: 1 });

  await tapControl('Reopen order');

  expect(await findControl('Status: In progress')).toBeOnTheScreen();
});

test('deleting an order asks first and returns to Today', async () => {
  await openOrder();
  await tapControl('Delete order');

  await tapControl('Delete');

  expect(await screen.findByText('No orders yet — add your first')).toBeOnTheScreen();
});

test('a rating is stored', async () => {
  await openOrder();

  await tapControl('Rate 4 stars');

  expect(
    await screen.findByRole('radio', { name: 'Rate 4 stars', checked: true }),
  ).toBeOnTheScreen();
});

test('feedback is stored', async () => {
  await openOrder();
  await tapControl('Add what the customer said');
  await typeText('Feedback', ' Hoa rất tươi ');

  await tapControl('Save');

  expect(await findControl('Hoa rất tươi')).toBeOnTheScreen();
});

test('the call button dials the customer', async () => {
  const app = await openOrder();

  await tapControl('Call Nguyễn Thu Hà');

  expect(app.services.linkOpener.openedUrls).toEqual(['tel:0901234567']);
});
