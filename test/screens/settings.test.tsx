import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { findControl, tapControl, typeText } from '../helpers/gestures';
import { createScreenServices, launchApp, relaunchApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';

test('a database that fails to open can be retried', async () => {
  const services = createScreenServices();
  services.sqlDriver.onStatement = () => {
    throw new Error('I/O error');
  };
  render(<App services={services} />);
  await screen.findByText('Couldn’t open your order book');
  services.sqlDriver.onStatement = undefined;

  await tapControl('Try again');

  expect(await findControl('Set up my shop')).toBeOnTheScreen();
});

test('the device language is the default', async () => {
  await launchApp({ language: 'vi' });
  expect(await findControl('Tạo tiệm của tôi')).toBeOnTheScreen();
});

test('a chosen language survives a relaunch', async () => {
  const app = await launchApp({ changes: [buildShop()] });
  await tapControl('Settings');
  await tapControl('Language');
  await tapControl('Tiếng Việt');
  await screen.findByText('Ngôn ngữ');

  await relaunchApp(app);

  expect(await findControl('Đơn mới')).toBeOnTheScreen();
});

test('the currency is locked after the first order', async () => {
  await launchApp({ changes: [buildShop(), buildCustomer(), buildOrder()] });

  await openScreen('ShopProfile');

  expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
});

test('an invalid account number gets a message and no test QR', async () => {
  await launchApp({ changes: [buildShop()] });
  await openScreen('BankDetails');
  await screen.findByLabelText('VietQR');
  await typeText('Account number', '123');

  await tapControl('Save');

  expect(
    await screen.findByText('An account number has 6 to 19 digits or letters.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('VietQR')).not.toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await launchApp({ changes: [buildShop()] });
  await openScreen('ShopProfile');
  await typeText('Shop name', 'Hoa Xinh');

  await tapControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
