import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { TEST_TIME } from '../fakes/createFakeServices';
import { findControl, tapControl, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildPricing, buildShop } from '../helpers/records';

/** The orders cost nothing, so none is repeated in the unpaid section. */
function openToday(...orders) {
  const changes = orders.map((fields, index) =>
    buildOrder({ number: index + 1, pricing: buildPricing(0), ...fields }),
  );
  return launchApp({ changes: [buildShop(), buildCustomer(), ...changes] });
}

test('a shop without orders sees the empty state', async () => {
  await openToday();
  expect(await screen.findByText('No orders yet — add your first')).toBeOnTheScreen();
});

test('one tap advances an order', async () => {
  await openToday({});

  await tapControl('Move order #1 to In progress');

  expect(await findControl('In progress: 1')).toBeOnTheScreen();
});

test('advancing an order plays a haptic tick', async () => {
  const app = await openToday({});

  await tapControl('Move order #1 to In progress');

  await findControl('In progress: 1');
  expect(app.services.haptics.tickCount).toBe(1);
});

test('a double tap advances once, although the card changes in between', async () => {
  await openToday({});
  await tapControl('Move order #1 to In progress');

  fireEvent.press(await findControl('Move order #1 to Awaiting approval'));
  await tapControl('Undo');

  expect(await findControl('New: 1')).toBeOnTheScreen();
});

test('Undo returns the order to its status', async () => {
  await openToday({ status: 'delivering' });
  await tapControl('Move order #1 to Delivered');
  await findControl('Delivered: 1');

  await tapControl('Undo');

  expect(await findControl('Delivering: 1')).toBeOnTheScreen();
});

test('a failed status change is reported', async () => {
  const app = await openToday({});
  app.services.sqlDriver.onStatement = (statement) => {
    if (statement.includes('INSERT INTO orders')) throw new Error('disk full');
  };

  await tapControl('Move order #1 to In progress');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});

test('an order becomes late as the clock passes its due time', async () => {
  const app = await openToday({ dueAt: TEST_TIME + HOUR_MS });
  await screen.findByText('Today · 1');

  app.services.clock.advanceTime(HOUR_MS + 5 * MINUTE_MS);

  expect(await screen.findByText('Late · 1')).toBeOnTheScreen();
  expect(screen.getByText('5 min late')).toBeOnTheScreen();
});

test('tomorrow’s order moves into Today at midnight', async () => {
  const app = await openToday({ dueAt: TEST_TIME + DAY_MS });
  await screen.findByText('Coming up');

  app.services.clock.setTime(Date.parse('2027-10-19T00:00:00+07:00'));

  expect(await screen.findByText('Today · 1')).toBeOnTheScreen();
});

test('a tap on a status count filters the list', async () => {
  await openToday({}, { status: 'delivering' });
  await screen.findByText('#1');

  await tapControl('Delivering: 1');

  await waitUntilTextIsGone('#1');
  expect(screen.getByText('#2')).toBeOnTheScreen();
});
