import { screen } from '@testing-library/react-native';

import { findControl, tapControl, typeText } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { enterOrder, findOrderCard } from '../helpers/wizardSteps';

test('after onboarding, the first order is on Today as New and its customer is listed', async () => {
  await launchApp();
  await tapControl('Set up my shop');
  await typeText('Shop name', 'Tiệm Hoa Mộc Lan');
  await tapControl('Next');
  await tapControl('Skip');

  await enterOrder('Lê Quốc Anh');
  await tapControl('Save order');
  await screen.findByText('Order #1');
  await tapControl('Back');

  expect(await findOrderCard(/Lê Quốc Anh/)).toHaveTextContent(/Lily vase/);
  expect(await findControl('New: 1')).toBeOnTheScreen();

  await tapControl(/Customers/);
  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
  expect(await findControl(/Lê Quốc Anh/)).toHaveTextContent(/1 order/);
});
