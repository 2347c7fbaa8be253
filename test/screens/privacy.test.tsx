import { screen, waitFor } from '@testing-library/react-native';

import { telemetryBatchSchema } from '../../src/api/telemetry/telemetry.types';
import { readIsAnalyticsOn, readTelemetryQueue } from '../../src/db/telemetry';
import { setSwitch, tapControl } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { grantPro } from '../helpers/pro';
import { buildCustomer, buildOrder, buildPricing, buildShop } from '../helpers/records';
import { enterOrder, findOrderCard } from '../helpers/wizardSteps';

const MARKERS = [
  'MarkerShop',
  'MarkerCustomer',
  'MarkerBuyer',
  'MarkerStreet',
  '0917171717',
  '86868000',
];
const MARKER_MESSAGE = `${MARKERS.join(' ')}\n    at MarkerStreet:0917171717:86868000`;

const changes = [
  buildShop({ name: 'MarkerShop' }),
  buildCustomer({ name: 'MarkerCustomer', phone: '0917171717' }),
  buildOrder({ address: '1 MarkerStreet', pricing: buildPricing(86_868_000) }),
];

/** Launches against a server that accepts everything, and returns the requests that it receives. */
async function launchWithServer() {
  const requests: { body: string; headers: string }[] = [];
  const app = await launchApp({
    changes,
    async prepare(context) {
      await grantPro(context);
      context.services.serverConnection.url = 'https://server.test';
      context.services.serverConnection.transport = async (config) => {
        requests.push({ body: config.data, headers: JSON.stringify(config.headers) });
        return { status: 204, statusText: '', headers: {}, data: '', config };
      };
    },
  });
  return { app, requests };
}

async function turnAnalyticsOn({ database }: TestApp): Promise<void> {
  await openScreen('Settings');
  await setSwitch('Anonymous analytics', true);
  await waitFor(async () => expect(await database.read(readIsAnalyticsOn)).toBe(true));
  await tapControl('Back');
}

async function runOwnerDay({ services }: TestApp): Promise<void> {
  await enterOrder('MarkerBuyer');
  await tapControl('Save order');
  await tapControl('Start arranging');
  await tapControl('Record payment');
  await tapControl('Save payment');
  await screen.findByText(/^Received 500,000/);
  await openScreen('Invoice', { orderId: 'order-1' });
  await tapControl('Back');
  await tapControl('Back');
  for (const tab of [/^Calendar/, /^Shopping/, /^Customers/, /^Stats/]) await tapControl(tab);
  await openScreen('Export');
  await tapControl('Export and share');
  await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
}

/** The shop profile reads the device's region while it renders. */
async function causeRenderError({ services }: TestApp): Promise<void> {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getRegionCode = jest
    .spyOn(services.deviceLocale, 'getRegionCode')
    .mockImplementation(() => {
      throw new TypeError(MARKER_MESSAGE);
    });
  await openScreen('ShopProfile');
  await screen.findByText('Something went wrong');
  getRegionCode.mockRestore();
}

function reopenApp({ services }: TestApp): void {
  services.appStateMonitor.setState('background');
  services.appStateMonitor.setState('active');
}

test('telemetry carries counts and crashes, and no marker', async () => {
  const { app, requests } = await launchWithServer();
  await turnAnalyticsOn(app);
  await runOwnerDay(app);
  await causeRenderError(app);
  app.services.crashMonitor.throwUncaught(new RangeError(MARKER_MESSAGE));
  reopenApp(app);
  await waitFor(() => expect(requests).toHaveLength(1));

  expect(telemetryBatchSchema.parse(JSON.parse(requests[0]!.body))).toMatchObject({
    counts: {
      order_saved: 1,
      status_changed: 1,
      payment_recorded: 1,
      report_exported: 1,
      stats_viewed: 1,
    },
    crashes: [{ errorType: 'TypeError' }, { errorType: 'RangeError' }],
  });
  expect(JSON.stringify(requests)).not.toMatch(/Marker|917171717|86868000|Authorization/);
});

test('with default settings, a full day makes no request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { app } = await launchWithServer();
  await runOwnerDay(app);
  await causeRenderError(app);
  reopenApp(app);
  await tapControl('Restart Posybook');
  await findOrderCard(/MarkerCustomer/);
  expect(app.services.serverConnection.requests).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a batch that failed is sent at the next opening', async () => {
  const { app, requests } = await launchWithServer();
  await turnAnalyticsOn(app);
  app.services.networkMonitor.setOnline(false);
  reopenApp(app);
  await waitFor(() => expect(app.services.serverConnection.requests).toHaveLength(1));

  app.services.networkMonitor.setOnline(true);
  reopenApp(app);
  await waitFor(async () =>
    expect((await app.database.read(readTelemetryQueue))?.counts).toEqual({}),
  );
  expect(JSON.parse(requests[0]!.body).counts.app_opened).toBe(2);
});

test('the recovery screen leads back to the orders', async () => {
  const app = await launchApp({ changes });
  await causeRenderError(app);
  await tapControl('Restart Posybook');
  expect(await findOrderCard(/MarkerCustomer/)).toBeOnTheScreen();
});

test('the privacy page names each way in which data leaves the phone', async () => {
  await launchApp({ changes });
  await openScreen('Settings');
  await tapControl('About and privacy');
  for (const name of [
    'Staff',
    'iCloud sync',
    'Anonymous analytics',
    'Screenshot and flower scanning',
  ]) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});
