import { screen, waitFor } from '@testing-library/react-native';

import { readIsAppLockOn } from '../../src/db/appLock';
import { setSwitch, tapControl } from '../helpers/gestures';
import { launchApp, relaunchApp, type TestApp } from '../helpers/launchApp';
import { enableAppLock, grantPro } from '../helpers/pro';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { findOrderCard } from '../helpers/wizardSteps';

const changes = [buildShop(), buildCustomer(), buildOrder()];
const SHOP_DATA = /Nguyễn Thu Hà|Mộc Lan|Lê Lợi|red roses/;

async function expectPromptWithoutData({ services }: TestApp, promptCount: number): Promise<void> {
  await screen.findByText('Posybook is locked');
  await waitFor(() => expect(services.biometricAuthenticator.promptCount).toBe(promptCount));
  expect(screen.queryAllByText(SHOP_DATA, { includeHiddenElements: true })).toEqual([]);
  expect(screen.queryAllByText('Today', { includeHiddenElements: true })).toEqual([]);
}

test('with Pro and app lock on, a relaunch asks for biometrics before any data is shown', async () => {
  const firstLaunch = await launchApp({ changes, prepare: grantPro });
  const { biometricAuthenticator } = firstLaunch.services;
  await tapControl('Settings');
  await setSwitch('App lock', true);
  await waitFor(async () => expect(await firstLaunch.database.read(readIsAppLockOn)).toBe(true));

  biometricAuthenticator.result = null;
  await expectPromptWithoutData(await relaunchApp(firstLaunch), 2);

  biometricAuthenticator.answerPrompt('success');
  expect(await findOrderCard(/Nguyễn Thu Hà/)).toBeOnTheScreen();
});

test('a cold start from a notification asks first, then opens its order', async () => {
  const app = await launchApp({
    changes,
    async prepare(context) {
      await enableAppLock(context);
      context.services.biometricAuthenticator.result = null;
      context.services.notificationScheduler.tap({ target: { type: 'order', orderId: 'order-1' } });
    },
  });
  await expectPromptWithoutData(app, 1);

  app.services.biometricAuthenticator.answerPrompt('success');
  expect(await screen.findByText('Order #1')).toBeOnTheScreen();
});
