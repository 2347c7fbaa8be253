import { screen } from '@testing-library/react-native';

import { tapControl } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../helpers/records';

it('shows 300k collected for June after payments of 200k in May and 300k in June', async () => {
  await launchApp({
    now: Date.parse('2027-07-05T09:00:00+07:00'),
    changes: [
      buildShop(),
      buildCustomer(),
      buildOrder({ dueAt: Date.parse('2027-06-01T10:00:00+07:00'), status: 'delivered' }),
      buildPayment({ amount: 200_000, paidAt: Date.parse('2027-05-31T23:30:00+07:00') }),
      buildPayment({ amount: 300_000, paidAt: Date.parse('2027-06-01T00:30:00+07:00') }),
    ],
  });

  await tapControl(/^Stats/);
  await tapControl('Previous month');

  expect(await screen.findByText('June 2027')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Collected 300,000\s₫/)).toBeOnTheScreen();
});
