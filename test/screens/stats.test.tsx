import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/dates';
import type { LocalChange } from '../../src/domain/records';
import { TEST_TIME } from '../fakes/createFakeServices';
import { tapControl } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import {
  buildCustomer,
  buildOrder,
  buildPayment,
  buildPricing,
  buildShop,
} from '../helpers/records';

async function openStats(changes: LocalChange[]) {
  await launchApp({ changes: [buildShop(), buildCustomer(), ...changes] });
  await tapControl(/^Stats/);
}

it('says so when the period has no orders', async () => {
  await openStats([]);
  expect(await screen.findByText('No orders in this period')).toBeOnTheScreen();
});

it('compares a total with the previous period', async () => {
  const septemberOrder = buildOrder({
    number: 2,
    dueAt: TEST_TIME - 30 * DAY_MS,
    pricing: buildPricing(400_000),
  });
  await openStats([buildOrder(), septemberOrder]);
  expect(
    await screen.findByLabelText(/^Revenue 500,000\s₫\. Up 25% from 400,000\s₫$/),
  ).toBeOnTheScreen();
});

it.each([
  ['Week', '18 Oct – 24 Oct 2027'],
  ['Quarter', 'Q4 2027'],
  ['Year', '2027'],
])('switches to the current %s', async (unit, expectedTitle) => {
  await openStats([]);
  await tapControl(unit);
  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('describes each chart in words', async () => {
  await openStats([buildOrder()]);
  expect(
    await screen.findByLabelText(/^Revenue by day\. Mon 18 Oct · 500,000\s₫$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('20 red roses 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Busiest days. Monday · 1 order')).toBeOnTheScreen();
  expect(screen.getByLabelText('Busiest hours. 11:00–11:59 · 1 order')).toBeOnTheScreen();
});

it('splits the collected amount by method', async () => {
  await openStats([buildOrder(), buildPayment(), buildPayment({ method: 'cash', amount: 50_000 })]);
  expect(await screen.findByLabelText(/^Cash 50,000/)).toBeOnTheScreen();
});

it('shows the returning-customer share', async () => {
  await openStats([
    buildOrder(),
    buildOrder({ number: 2 }),
    buildOrder({ number: 3, customerId: 'customer-2' }),
  ]);
  expect(await screen.findByText('50% returning customers')).toBeOnTheScreen();
});
