import { screen, waitFor } from '@testing-library/react-native';

import type { FakeBilling } from '../fakes/billing';
import { findControl, tapControl, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { grantPro } from '../helpers/pro';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { findOrderCard } from '../helpers/wizardSteps';

const SUBSCRIBE_YEARLY = 'Subscribe for 799.000đ a year';

async function openPlans(store: Partial<FakeBilling> = {}): Promise<FakeBilling> {
  const { services } = await launchApp({ changes: [buildShop()] });
  Object.assign(services.billing, store);
  await openScreen('Plans');
  return services.billing;
}

test('buying the chosen plan turns Pro on', async () => {
  await openPlans();
  await tapControl(/Monthly/);
  await tapControl('Subscribe for 99.000đ a month');
  expect(await screen.findByText('Monthly plan · paid until 18 Nov 2027')).toBeOnTheScreen();
});

test('the yearly plan states its saving, rounded down', async () => {
  await openPlans();
  expect(await findControl(/Yearly/)).toHaveTextContent(/Save 32%/);
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['failed', /didn’t finish/],
  ['pending', /waiting for approval/],
] as const)(
  'a %s purchase says so and grants nothing',
  async (purchaseOutcome, expectedMessage) => {
    await openPlans({ purchaseOutcome });
    await tapControl(SUBSCRIBE_YEARLY);
    await screen.findByText(expectedMessage);
    expect(screen.queryByText('You have Pro')).not.toBeOnTheScreen();
  },
);

test('a pending purchase turns Pro on when it is approved', async () => {
  const billing = await openPlans({ purchaseOutcome: 'pending' });
  await tapControl(SUBSCRIBE_YEARLY);
  await screen.findByText(/waiting for approval/);
  billing.setPlan('yearly');
  expect(await screen.findByText('Thank you! Pro is ready to use.')).toBeOnTheScreen();
});

test('an unreachable store offers a retry', async () => {
  const billing = await openPlans({ isReachable: false });
  await screen.findByText('Can’t reach the store');
  billing.isReachable = true;
  await tapControl('Try again');
  expect(await findControl(SUBSCRIBE_YEARLY)).toBeOnTheScreen();
});

test('Restore brings back an earlier purchase', async () => {
  await openPlans({ restorablePlanId: 'lifetime' });
  await tapControl('Restore purchases');
  expect(await screen.findByText('Lifetime plan · no more payments')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openPlans();
  await tapControl('Restore purchases');
  expect(await screen.findByText(/no Pro plan to restore/)).toBeOnTheScreen();
});

test('a subscriber can open the subscription management of the store', async () => {
  const { services } = await launchApp({ changes: [buildShop()], prepare: grantPro });
  await openScreen('Plans');
  await tapControl(/Manage subscription/);
  await waitFor(() => expect(services.billing.managementOpenCount).toBe(1));
});

test('Android says that no plans are on sale and does not advertise iCloud', async () => {
  const { services } = await launchApp({ changes: [buildShop()] });
  services.appInfo.platform = 'android';
  services.billing.plans = [];
  await openScreen('Plans');
  await screen.findByText('No plans on sale');
  expect(screen.queryAllByText(/iCloud/)).toEqual([]);
});

test('a lapse keeps the orders and shows a notice until it is dismissed', async () => {
  const app = await launchApp({
    changes: [buildShop(), buildCustomer(), buildOrder()],
    prepare: grantPro,
  });
  await findOrderCard(/Nguyễn Thu Hà/);
  app.services.billing.setPlan(null);
  await screen.findByText('Pro has ended');
  await tapControl('Dismiss');
  await waitUntilTextIsGone('Pro has ended');
  expect(await findOrderCard(/Nguyễn Thu Hà/)).toBeOnTheScreen();
});
