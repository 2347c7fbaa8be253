import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/dates';
import { navigationRef } from '../../src/navigation/stack';
import { writeChanges } from '../helpers/database';
import { setSwitch, tapControl, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { enableAppLock } from '../helpers/pro';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { getOctoberTime } from '../helpers/reminders';

const EMPTY_SHOP = [buildShop(), buildCustomer()];
const SHOP_WITH_ORDER = [...EMPTY_SHOP, buildOrder()];
const ORDER_TAP = { target: { type: 'order', orderId: 'order-1' } } as const;
const ORDER_ROUTE = { name: 'OrderDetail', params: { orderId: 'order-1' } };

function waitForFireTimes(app: TestApp, expectedTimes: number[]): Promise<void> {
  return waitFor(() => {
    const scheduled = app.services.notificationScheduler.getScheduled();
    expect(scheduled.map(({ fireAt }) => fireAt)).toEqual(expectedTimes);
  });
}

function waitForRoute(route: object): Promise<void> {
  return waitFor(() => {
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute()).toMatchObject(route);
  });
}

describe('permission', () => {
  function launchBeforePrompt(promptAnswer: 'granted' | 'requestable'): Promise<TestApp> {
    return launchApp({
      changes: EMPTY_SHOP,
      prepare: ({ services }) =>
        Object.assign(services.notificationScheduler, { permission: 'requestable', promptAnswer }),
    });
  }

  function launchDenied(): Promise<TestApp> {
    return launchApp({
      changes: SHOP_WITH_ORDER,
      prepare: ({ services }) => (services.notificationScheduler.permission = 'denied'),
    });
  }

  test('the prompt waits for the first order', async () => {
    const app = await launchBeforePrompt('granted');
    const { notificationScheduler } = app.services;
    await screen.findByRole('button', { name: 'New order' });
    expect(notificationScheduler.promptCount).toBe(0);

    await writeChanges(app.database, [buildOrder()]);

    await waitFor(() => expect(notificationScheduler.promptCount).toBe(1));
  });

  test('a declined prompt does not return with the next order', async () => {
    const app = await launchBeforePrompt('requestable');
    await screen.findByRole('button', { name: 'New order' });
    await writeChanges(app.database, [buildOrder()]);
    await screen.findByText('Notifications are off');

    await writeChanges(app.database, [buildOrder({ number: 2 })]);

    await waitFor(() => expect(app.services.notificationScheduler.getScheduled()).toHaveLength(4));
    expect(app.services.notificationScheduler.promptCount).toBe(1);
  });

  test('when denied, Today links to Settings', async () => {
    const app = await launchDenied();

    await tapControl('Open Settings');

    expect(app.services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  test('the banner goes once notifications are allowed in Settings', async () => {
    const app = await launchDenied();
    await screen.findByText('Notifications are off');

    app.services.notificationScheduler.permission = 'granted';
    app.services.appStateMonitor.setState('active');

    await waitUntilTextIsGone('Notifications are off');
  });
});

test('a scheduling failure shows on Today until it is repaired', async () => {
  const app = await launchApp({
    changes: SHOP_WITH_ORDER,
    prepare: ({ services }) => (services.notificationScheduler.isFailing = true),
  });
  await screen.findByText(/Some reminders could not be set/);

  app.services.notificationScheduler.isFailing = false;
  app.services.clock.advanceTime(MINUTE_MS);

  await waitUntilTextIsGone(/Some reminders could not be set/);
});

describe('settings', () => {
  test('choosing a lead time moves the reminder', async () => {
    const app = await launchApp({ changes: SHOP_WITH_ORDER });
    await tapControl('Settings');
    await tapControl(/^Reminders/);

    await tapControl('30 min');

    await waitForFireTimes(app, [getOctoberTime(18, '11:11'), getOctoberTime(18, '11:56')]);
  });

  test('switching late reminders off cancels them', async () => {
    const app = await launchApp({ changes: SHOP_WITH_ORDER });
    await openScreen('Reminders');
    await waitForFireTimes(app, [getOctoberTime(18, '10:41'), getOctoberTime(18, '11:56')]);

    await setSwitch('Late orders', false);

    await waitForFireTimes(app, [getOctoberTime(18, '10:41')]);
  });
});

describe('taps', () => {
  test('a tap that launches the app opens the order', async () => {
    await launchApp({
      changes: SHOP_WITH_ORDER,
      prepare: ({ services }) => services.notificationScheduler.tap(ORDER_TAP),
    });

    await waitForRoute(ORDER_ROUTE);
  });

  test('a merged reminder returns to Today', async () => {
    const app = await launchApp({ changes: SHOP_WITH_ORDER });
    await openScreen('Settings');
    await waitForRoute({ name: 'Settings' });

    app.services.notificationScheduler.tap({ target: { type: 'home' } });

    await waitForRoute({ name: 'Today' });
  });

  test('the Lock Screen widget opens its order', async () => {
    const app = await launchApp({ changes: SHOP_WITH_ORDER });
    const { widgetPublisher } = app.services;
    await waitFor(() => expect(widgetPublisher.getContent()).toBeDefined());

    widgetPublisher.openLink(widgetPublisher.getContent()!.nextLink);

    await waitForRoute(ORDER_ROUTE);
  });

  test('with app lock on, the order opens only after the unlock', async () => {
    const app = await launchApp({
      changes: SHOP_WITH_ORDER,
      async prepare(lockedApp) {
        await enableAppLock(lockedApp);
        lockedApp.services.biometricAuthenticator.result = null;
        lockedApp.services.notificationScheduler.tap(ORDER_TAP);
      },
    });
    const { biometricAuthenticator } = app.services;
    await waitFor(() => expect(biometricAuthenticator.promptCount).toBe(1));
    expect(screen.queryByText(/Nguyễn Thu Hà/)).not.toBeOnTheScreen();

    biometricAuthenticator.answerPrompt('success');

    await waitForRoute(ORDER_ROUTE);
  });
});
