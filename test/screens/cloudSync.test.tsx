import { act, screen } from '@testing-library/react-native';

import { setSwitch, tapControl } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import { grantPro, revokePro } from '../helpers/pro';
import { buildShop } from '../helpers/records';
import { buildBook, joinSync, openProDevice } from '../helpers/sync';

const TOGGLE = 'Sync with iCloud';

async function launchOnSyncScreen(prepare?: (app: TestApp) => unknown): Promise<TestApp> {
  const app = await launchApp({ changes: buildBook(), prepare });
  await tapControl('Settings');
  await tapControl(/iCloud sync/);
  return app;
}

async function startSyncing(app: TestApp): Promise<void> {
  await grantPro(app);
  await joinSync(app);
}

async function findStatus(name: string) {
  return screen.findByRole('heading', { name });
}

test('without Pro the screen offers the plans instead of the toggle', async () => {
  await launchOnSyncScreen();

  expect(await screen.findByRole('button', { name: /plans/i })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: TOGGLE })).not.toBeOnTheScreen();
});

test('Settings does not mention iCloud where it is unsupported', async () => {
  await launchApp({
    changes: buildBook(),
    prepare: ({ services }) => Object.assign(services.cloudStorage, { isSupported: false }),
  });

  await tapControl('Settings');

  await screen.findByText('No backup yet');
  expect(screen.queryByText('iCloud sync')).not.toBeOnTheScreen();
});

test('turning sync on uploads the book and shows the time', async () => {
  await launchOnSyncScreen(grantPro);

  await setSwitch(TOGGLE, true);

  expect(await findStatus('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Last synced: Today, 09:41')).toBeOnTheScreen();
});

test('turning sync on while signed out says how to sign in', async () => {
  const { services } = await launchOnSyncScreen(grantPro);
  services.cloudStorage.accountId = null;

  await setSwitch(TOGGLE, true);

  expect(await screen.findByText(/Sign in to iCloud in Settings/)).toBeOnTheScreen();
});

test('turning sync on asks before combining with another shop', async () => {
  const other = await joinSync(await openProDevice([buildShop({ id: 'shop-2', name: 'Hoa Mai' })]));
  const { services } = await launchOnSyncScreen(grantPro);
  services.cloudStorage.files = other.services.cloudStorage.files;

  await setSwitch(TOGGLE, true);

  expect(await screen.findByText('Combine with “Hoa Mai”?')).toBeOnTheScreen();
});

test('a changed account stays paused until the owner accepts it', async () => {
  await launchOnSyncScreen(async (app) => {
    await startSyncing(app);
    Object.assign(app.services.cloudStorage, { accountId: 'account-2', files: new Map() });
  });
  await findStatus('The iCloud account changed');

  await tapControl('Sync with this account');

  expect(await findStatus('Up to date')).toBeOnTheScreen();
});

test('a lapsed plan shows sync as paused', async () => {
  const app = await launchOnSyncScreen(startSyncing);
  await findStatus('Up to date');

  await act(() => revokePro(app));

  expect(await findStatus('Paused: Pro has ended')).toBeOnTheScreen();
});

test('removing the iCloud copy asks first and then empties iCloud', async () => {
  const { services } = await launchOnSyncScreen(startSyncing);

  await tapControl('Remove the iCloud copy');
  await tapControl('Remove from iCloud');

  await screen.findByText('Removed from iCloud');
  expect(services.cloudStorage.files.size).toBe(0);
});

test('a second device adopts the shop during onboarding', async () => {
  const first = await joinSync(await openProDevice(buildBook()));
  await launchApp({
    prepare: ({ services }) =>
      Object.assign(services.cloudStorage, { files: first.services.cloudStorage.files }),
  });

  await tapControl('Open this shop');

  expect(await screen.findAllByText('Nguyễn Thu Hà')).not.toHaveLength(0);
});
