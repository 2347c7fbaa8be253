import { screen, waitFor } from '@testing-library/react-native';

import { findControl, tapControl } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { grantPro } from '../helpers/pro';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';

const changes = [buildShop(), buildCustomer(), buildOrder()];

async function openExport(): Promise<TestApp> {
  const app = await launchApp({ changes, prepare: grantPro });
  await openScreen('Export');
  return app;
}

test('without Pro the screen explains the feature and links to the plans', async () => {
  await launchApp({ changes });
  await openScreen('Export');
  await screen.findByText('Excel export is part of Pro');
  await tapControl('See Pro plans');
  expect(await findControl(/Subscribe for/)).toBeOnTheScreen();
});

test('shares a file for the chosen period', async () => {
  const { services } = await openExport();
  await tapControl('Quarter');
  await tapControl('Export and share');
  await waitFor(() =>
    expect(services.fileSharer.sharedFiles).toMatchObject([
      { title: 'Posybook_2027-10-01_2027-12-31.xlsx' },
    ]),
  );
});

test('shows progress until the file is written', async () => {
  const { services } = await openExport();
  jest
    .spyOn(services.documentStorage, 'writeTemporaryFile')
    .mockReturnValue(new Promise(() => undefined));
  await tapControl('Export and share');
  expect(
    await screen.findByRole('progressbar', { name: 'Preparing your file…', value: { now: 100 } }),
  ).toBeOnTheScreen();
});

test('an empty period says so and cannot be exported', async () => {
  await openExport();
  await tapControl('Previous month');
  await screen.findByText('Nothing to export');
  expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
});

test('a failed export is shown', async () => {
  const { services } = await openExport();
  jest.spyOn(services.documentStorage, 'writeTemporaryFile').mockRejectedValue(new Error('ENOSPC'));
  await tapControl('Export and share');
  expect(await screen.findByText(/Couldn’t export/)).toBeOnTheScreen();
});
