import { screen } from '@testing-library/react-native';

import { findControl, tapControl, typeText, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp, relaunchApp, type TestApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { enterOrder, openOrder, tapControls } from '../helpers/wizardSteps';

function launchShop(): Promise<TestApp> {
  return launchApp({ changes: [buildShop(), buildCustomer(), buildOrder()] });
}

async function leaveUnfinishedDraft(): Promise<void> {
  await tapControl('New order');
  await typeText('Name', 'Chị Yến');
  await screen.findByText('Draft saved');
  await tapControl('Close');
}

function failStatements(app: TestApp, pattern: RegExp): void {
  app.services.sqlDriver.onStatement = (statement) => {
    if (pattern.test(statement)) throw new Error('disk full');
  };
}

test('the draft survives a killed app, on its step', async () => {
  const app = await launchShop();
  await enterOrder();
  await typeText('Deposit', '20');
  await app.database.read(async () => undefined);

  await relaunchApp(app);
  await tapControl('New order');
  expect(await screen.findByLabelText('Deposit')).toHaveDisplayValue('20');
  expect(screen.getByText('Lily vase')).toBeOnTheScreen();
});

test('a failed save says so and can be repeated', async () => {
  const app = await launchShop();
  await enterOrder();
  failStatements(app, /INSERT INTO orders/);
  await tapControl('Save order');
  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();

  app.services.sqlDriver.onStatement = undefined;
  await tapControl('Save order');
  expect(await screen.findByText('Order #2')).toBeOnTheScreen();
});

test('a draft that cannot be stored says so and stays in memory', async () => {
  const app = await launchShop();
  await tapControl('New order');
  failStatements(app, /INTO device_settings/);
  await typeText('Name', 'Chị Yến');
  await screen.findByText(/The draft isn’t saved/);

  await tapControls(['Close', 'New order']);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Chị Yến');
});

test('the next order starts blank after a save', async () => {
  await launchShop();
  await enterOrder();
  await tapControl('Save order');
  await screen.findByText('Order #2');
  await tapControls(['Back', 'New order']);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('a discarded draft does not come back', async () => {
  const app = await launchShop();
  await leaveUnfinishedDraft();
  await tapControls(['New order', 'Start over', 'Yes, discard it']);
  await waitUntilTextIsGone('Draft saved');

  await relaunchApp(app);
  await tapControl('New order');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('editing an order leaves the draft as it is', async () => {
  await launchShop();
  await leaveUnfinishedDraft();
  await openOrder(/Nguyễn Thu Hà/);
  await tapControls(['Edit order', 'Delivery']);
  await typeText('Address', '18 Pasteur');
  await tapControl('Save changes');
  await waitUntilTextIsGone('Edit order #1');

  await tapControls(['Back', 'New order']);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Chị Yến');
});

describe('Order again with an unfinished draft', () => {
  beforeEach(async () => {
    await launchShop();
    await leaveUnfinishedDraft();
    await openOrder(/Nguyễn Thu Hà/);
    await tapControl('Order again');
  });

  test('can continue the draft', async () => {
    await tapControl('Continue this order');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Chị Yến');
  });

  test('can replace the draft', async () => {
    await tapControl('Discard it and start the new one');
    await findControl('Next: Payment');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('45 Lê Lợi, Bến Thành');
  });
});
