import { screen } from '@testing-library/react-native';

import { tapControl, typeText } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';

beforeEach(async () => {
  await launchApp({ changes: [buildShop({ bankAccount: null }), buildCustomer(), buildOrder()] });
  await openScreen('OrderDetail', { orderId: 'order-1' });
  await tapControl('Invoice');
});

test('without bank details the QR is hidden and a link to Settings is shown', async () => {
  expect(await screen.findByRole('button', { name: 'Add in Settings' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('VietQR')).not.toBeOnTheScreen();
});

test('coming back from Settings with bank details shows the QR', async () => {
  await tapControl('Add in Settings');
  await tapControl('Bank: Choose a bank');
  await typeText('Search banks', 'vcb');
  await tapControl('Vietcombank');
  await typeText('Account number', '0011 0000 1234');
  await typeText('Account holder', 'Đặng Mộc Lan');

  await tapControl('Save');

  expect(await screen.findByText('Note: DH1')).toBeOnTheScreen();
  expect(screen.getByText('Vietcombank · 0011 0000 1234')).toBeOnTheScreen();
  expect(screen.getByText('DANG MOC LAN')).toBeOnTheScreen();
});
