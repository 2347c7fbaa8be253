import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/dates';
import type { LocalChange } from '../../src/domain/records';
import { TEST_TIME } from '../fakes/createFakeServices';
import { writeChanges } from '../helpers/database';
import { findControl, tapControl } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildPricing, buildShop } from '../helpers/records';

const LILY_ORDER = buildOrder({
  number: 2,
  pricing: buildPricing(300_000, [{ name: 'white lily', stems: 6 }]),
});

async function openShoppingList(orders: LocalChange[]) {
  const app = await launchApp({ changes: [buildShop(), buildCustomer(), ...orders] });
  await tapControl(/^Shopping/);
  return app;
}

async function tickRoses() {
  await tapControl('red rose 20');
  await screen.findByRole('checkbox', { name: 'red rose 20', checked: true });
}

it('says so when there is nothing to buy', async () => {
  await openShoppingList([]);
  expect(await screen.findByText('Nothing to buy for today')).toBeOnTheScreen();
});

it('reopens a ticked row with its shortfall when an order adds stems', async () => {
  const { database } = await openShoppingList([buildOrder()]);
  await tickRoses();

  await writeChanges(database, [buildOrder({ number: 2 })]);

  expect(await screen.findByText('Bought 20 · 20 more needed')).toBeOnTheScreen();
  expect(await findControl('red rose 40')).not.toBeChecked();
});

it('shares what is left to buy apart from what is bought', async () => {
  const { services } = await openShoppingList([buildOrder(), LILY_ORDER]);
  await tickRoses();

  await tapControl('Share the list');

  await waitFor(() =>
    expect(services.fileSharer.sharedTexts).toEqual([
      'Shopping list · Mon 18 Oct\n\nTo buy\n• White lily 6\n\nBought\n✓ Red rose 20',
    ]),
  );
});

it('opens an order that is behind a row', async () => {
  await openShoppingList([buildOrder(), LILY_ORDER]);

  await tapControl('Orders with white lily');
  await tapControl(/#2 · Today/);

  expect(await screen.findByText('Order #2')).toBeOnTheScreen();
});

it('lists the orders without flowers from the notice', async () => {
  await openShoppingList([buildOrder({ pricing: buildPricing(500_000, []) })]);
  await screen.findByText('1 order lists no flowers, so it isn’t counted here.');

  await tapControl('View');

  expect(await findControl(/#1 · Today/)).toBeOnTheScreen();
});

it('moves on to the new day at midnight', async () => {
  const { services } = await openShoppingList([buildOrder({ dueAt: TEST_TIME + DAY_MS })]);
  await screen.findByText('Nothing to buy for today');

  services.clock.advanceTime(DAY_MS);

  expect(await findControl('red rose 20')).toBeOnTheScreen();
});

it('reports a tick that could not be saved', async () => {
  const { services } = await openShoppingList([buildOrder()]);
  services.sqlDriver.onStatement = (statement) => {
    if (statement.includes('INSERT INTO shopping_checks')) throw new Error('SQLITE_FULL');
  };

  await tapControl('red rose 20');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
});
