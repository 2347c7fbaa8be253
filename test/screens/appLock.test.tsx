import { screen, waitFor } from '@testing-library/react-native';

import { readIsAppLockOn } from '../../src/db/appLock';
import { findControl, setSwitch, tapControl, typeText } from '../helpers/gestures';
import { launchApp, relaunchApp, type TestApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { enableAppLock, grantPro, revokePro } from '../helpers/pro';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { findOrderCard } from '../helpers/wizardSteps';

const changes = [buildShop(), buildCustomer(), buildOrder()];

async function launchUnlockedApp(): Promise<TestApp> {
  const app = await launchApp({ changes, prepare: enableAppLock });
  await findOrderCard(/Nguyễn Thu Hà/);
  return app;
}

/** Leaves the app and returns to a prompt that is still open. */
async function reopenApp({ services }: TestApp): Promise<void> {
  const { appStateMonitor, biometricAuthenticator } = services;
  const expectedPromptCount = biometricAuthenticator.promptCount + 1;
  biometricAuthenticator.result = null;
  appStateMonitor.setState('background');
  await screen.findAllByText('Posybook is locked');
  appStateMonitor.setState('active');
  await waitFor(() => expect(biometricAuthenticator.promptCount).toBe(expectedPromptCount));
}

test('returning from the background hides the orders', async () => {
  await reopenApp(await launchUnlockedApp());
  expect(screen.queryAllByText('Nguyễn Thu Hà')).toEqual([]);
});

test('a draft and its screen survive a relock', async () => {
  const app = await launchUnlockedApp();
  await tapControl('New order');
  await typeText('Name', 'Lê Quốc Anh');
  await reopenApp(app);
  app.services.biometricAuthenticator.answerPrompt('success');
  expect(await screen.findByDisplayValue('Lê Quốc Anh')).toBeOnTheScreen();
});

test('an open sheet is hidden while locked and keeps its text', async () => {
  const app = await launchUnlockedApp();
  await openScreen('OrderDetail', { orderId: 'order-1' });
  await tapControl('Record payment');
  await typeText('Amount', '123k');
  await reopenApp(app);
  expect(screen.queryByDisplayValue('123k')).not.toBeOnTheScreen();

  app.services.biometricAuthenticator.answerPrompt('success');
  expect(await screen.findByDisplayValue('123k')).toBeOnTheScreen();
});

test('a passcode screen that backgrounds the app causes no second prompt', async () => {
  const app = await launchUnlockedApp();
  const { appStateMonitor, biometricAuthenticator } = app.services;
  await reopenApp(app);
  appStateMonitor.setState('background');
  biometricAuthenticator.answerPrompt('success');
  appStateMonitor.setState('active');
  await findOrderCard(/Nguyễn Thu Hà/);
  expect(biometricAuthenticator.promptCount).toBe(2);
});

test('a cancelled prompt stays locked and can be repeated', async () => {
  const app = await launchUnlockedApp();
  await reopenApp(app);
  app.services.biometricAuthenticator.answerPrompt('failure');
  await screen.findByText(/Still locked/);

  app.services.biometricAuthenticator.result = 'success';
  await tapControl('Unlock');
  expect(await findOrderCard(/Nguyễn Thu Hà/)).toBeOnTheScreen();
});

test('the app switcher shows no orders', async () => {
  const { services } = await launchUnlockedApp();
  services.appStateMonitor.setState('inactive');
  await waitFor(() => expect(screen.queryAllByText('Nguyễn Thu Hà').length).toBe(0));
  expect(services.appSwitcherGuard.isEnabled).toBe(true);
});

test('after Pro lapses the lock asks once more, says that it is paused, and then stops asking', async () => {
  const app = await launchUnlockedApp();
  await relaunchApp(app, revokePro);
  await screen.findByText('App lock is now paused');
  await tapControl('Continue');
  await findOrderCard(/Nguyễn Thu Hà/);

  await relaunchApp(app);
  await findOrderCard(/Nguyễn Thu Hà/);
  expect(app.services.biometricAuthenticator.promptCount).toBe(2);
});

test('removing the passcode of the phone does not lock the owner out', async () => {
  const app = await launchUnlockedApp();
  await reopenApp(app);
  app.services.biometricAuthenticator.answerPrompt('no_device_lock');
  await screen.findByText('App lock is now off');
  await tapControl('Continue');
  expect(await findOrderCard(/Nguyễn Thu Hà/)).toBeOnTheScreen();
});

test('turning the lock off needs authentication', async () => {
  const app = await launchUnlockedApp();
  app.services.biometricAuthenticator.result = 'failure';
  await openScreen('Settings');
  await setSwitch('App lock', false);
  await screen.findByText('Not confirmed, so app lock is unchanged.');
  expect(await app.database.read(readIsAppLockOn)).toBe(true);
});

test('without enrolled biometrics the toggle is disabled and says why', async () => {
  const app = await launchApp({ changes, prepare: grantPro });
  app.services.biometricAuthenticator.isEnrolled = false;
  await openScreen('Settings');
  await screen.findByText(/Set up face or fingerprint unlock/);
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
});

test('without Pro the row leads to the plans', async () => {
  await launchApp({ changes });
  await openScreen('Settings');
  await tapControl(/App lock/);
  expect(await findControl(/Subscribe for/)).toBeOnTheScreen();
});
