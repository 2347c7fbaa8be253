import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { writeSetting } from '../../src/db/deviceSettings';
import { LAST_BACKUP_SETTING } from '../../src/domain/backup';
import { DAY_MS } from '../../src/domain/dates';
import { TEST_TIME } from '../fakes/createFakeServices';
import { openTestDatabase } from '../helpers/database';
import { tapControl, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { buildBook, queryColumn, readBackupBytes } from '../helpers/sync';

const PROMPT = /If this phone is lost/;

async function createBackupBytes(): Promise<Uint8Array> {
  return readBackupBytes(await openTestDatabase(buildBook()));
}

async function openBackupScreen(): Promise<void> {
  await tapControl('Settings');
  await tapControl(/Backup and restore/);
}

async function chooseBackup(app: TestApp, bytes: Uint8Array): Promise<void> {
  await tapControl('Restore from a backup');
  app.services.documentStorage.queueDocument(bytes);
  await tapControl('Choose a backup file');
}

function launchWithOrders(orderCount: number): Promise<TestApp> {
  const orders = Array.from({ length: orderCount }, (_, index) =>
    buildOrder({ number: index + 1, cancelledAt: TEST_TIME }),
  );
  return launchApp({ changes: [buildShop(), buildCustomer(), ...orders] });
}

test('Back up now shares a zip file and records the time', async () => {
  const { services } = await launchApp({ changes: buildBook() });
  await openBackupScreen();

  await tapControl('Back up now');

  expect(await screen.findByRole('heading', { name: 'Last backup today' })).toBeOnTheScreen();
  const [file] = services.fileSharer.sharedFiles;
  expect(file?.title).toBe('Posybook-2027-10-18-0941.zip');
  expect(unzipSync(services.documentStorage.files.get(file!.uri)!)).toHaveProperty([
    'manifest.json',
  ]);
});

test('a backup that cannot be written says so', async () => {
  const { services } = await launchApp({ changes: buildBook() });
  services.documentStorage.writeTemporaryFile = () => Promise.reject(new Error('ENOSPC'));
  await openBackupScreen();

  await tapControl('Back up now');

  expect(await screen.findByText(/Couldn’t make the backup/)).toBeOnTheScreen();
});

test('Settings shows the age of the last backup', async () => {
  await launchApp({
    changes: buildBook(),
    prepare: ({ database }) =>
      database.write((transaction) =>
        writeSetting(transaction, LAST_BACKUP_SETTING, TEST_TIME - 3 * DAY_MS),
      ),
  });

  await tapControl('Settings');

  expect(await screen.findByText('Last backup 3 days ago')).toBeOnTheScreen();
});

test('a restore from onboarding previews the shop and then opens Today', async () => {
  await chooseBackup(await launchApp(), await createBackupBytes());
  expect(await screen.findByLabelText('Orders: 1')).toBeOnTheScreen();

  await tapControl('Restore this backup');

  expect(await screen.findAllByText('Nguyễn Thu Hà')).not.toHaveLength(0);
});

test('a truncated backup is refused with the cause', async () => {
  await chooseBackup(await launchApp(), (await createBackupBytes()).slice(0, 200));

  expect(await screen.findByText('The file is incomplete')).toBeOnTheScreen();
});

test("another shop's backup is combined only after a confirmation", async () => {
  const app = await launchApp({ changes: [buildShop({ id: 'shop-2', name: 'Hoa Mai' })] });
  await openBackupScreen();
  await chooseBackup(app, await createBackupBytes());

  await tapControl('Combine and restore');
  await screen.findByText('Combine with “Tiệm Hoa Mộc Lan”?');
  expect(await queryColumn(app.database, 'SELECT id FROM orders')).toEqual([]);
  await tapControl('Combine the shops');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  await waitUntilTextIsGone('Restoring your order book');
});

test('Today prompts a shop with 20 orders until it backs up', async () => {
  await launchWithOrders(20);
  await screen.findByText(PROMPT);

  await tapControl('Back up');
  await tapControl('Back up now');
  await screen.findByText('Last backup today');
  await tapControl('Back');

  await screen.findByRole('button', { name: 'Settings' });
  expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
});
