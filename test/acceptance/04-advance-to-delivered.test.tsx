import { screen } from '@testing-library/react-native';

import { tapControl } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../helpers/records';

test('four taps take a new order to Delivered and log four status events', async () => {
  const app = await launchApp({
    changes: [buildShop(), buildCustomer(), buildOrder(), buildPayment({ amount: 500_000 })],
  });
  await tapControl('Nguyễn Thu Hà');

  for (const label of [
    'Start arranging',
    'Send for approval',
    'Start delivery',
    'Mark delivered',
  ]) {
    await tapControl(label);
    app.services.clock.advanceTime(1000);
  }

  expect(await screen.findByRole('button', { name: 'Status: Delivered' })).toBeOnTheScreen();
  expect(screen.getAllByText(/→/).map((entry) => entry.props.children)).toEqual([
    'Delivering → Delivered',
    'Awaiting approval → Delivering',
    'In progress → Awaiting approval',
    'New → In progress',
  ]);
});
