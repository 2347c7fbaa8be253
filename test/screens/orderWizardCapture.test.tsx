import { screen, waitFor } from '@testing-library/react-native';

import { queryEntities } from '../../src/db/records';
import { computeTotal } from '../../src/domain/order';
import { buildMlKitText } from '../fakes/photos';
import { findControl, tapControl, typeText } from '../helpers/gestures';
import { launchApp, relaunchApp, type TestApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { readOrders, startOrder, tapControls } from '../helpers/wizardSteps';

const CHAT_LINES = [
  '14:32',
  'Trần Thu Hà',
  'Vừa mới truy cập',
  'Shop ơi mình đặt 1 bó hồng đỏ 20 bông',
  'Dạ bó này 500k ạ',
  'ok mai 9h giao giúp mình nhé',
  '0903 518 274',
  '45 Nguyễn Đình Chiểu, Q3',
];

async function launchShop(customerPhone = '0901234567'): Promise<TestApp> {
  const app = await launchApp({
    changes: [buildShop(), buildCustomer({ phone: customerPhone }), buildOrder()],
  });
  app.services.textRecognizer.result = buildMlKitText(CHAT_LINES);
  return app;
}

describe('a chat', () => {
  /** Returns the number of taps, counting one in the system's image picker. */
  async function saveScannedOrder(): Promise<number> {
    let tapCount = 1 + (await tapControls(['New order', 'Scan screenshot', 'Use all']));
    await screen.findByDisplayValue('Trần Thu Hà');
    tapCount += await tapControls([
      'Next: Product',
      '20 red roses · 500k',
      'Next: Delivery',
      'Next: Payment',
      'Save order',
    ]);
    await screen.findByText('Order #2');
    return tapCount;
  }

  test('becomes a saved order in at most 10 taps and no typing', async () => {
    const app = await launchShop();
    expect(await saveScannedOrder()).toBeLessThanOrEqual(10);
    expect((await readOrders(app))[1]).toMatchObject({
      dueAt: Date.parse('2027-10-19T09:00:00+07:00'),
      address: '45 Nguyễn Đình Chiểu, Q3',
    });
  });

  test('for 500k and a product of 500k give a total of 500,000', async () => {
    const app = await launchShop();
    await saveScannedOrder();
    expect(computeTotal((await readOrders(app))[1]!.pricing)).toBe(500_000);
  });

  test.each(['Use all', '090 351 8274'])(
    'with a known phone selects that customer on %s',
    async (control) => {
      await launchShop('0903518274');
      await tapControls(['New order', 'Scan screenshot', control]);
      expect(await screen.findByDisplayValue('Nguyễn Thu Hà')).toBeOnTheScreen();
    },
  );

  test('that is pasted leaves a typed name as it is on Use all', async () => {
    const app = await launchShop();
    await app.services.clipboard.writeText(CHAT_LINES.join('\n'));
    await tapControl('New order');
    await typeText('Name', 'Chị Yến');
    await tapControls(['Paste message', 'Use all']);
    await screen.findByDisplayValue('090 351 8274');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chị Yến');
  });

  test('without a phone says so', async () => {
    const app = await launchShop();
    app.services.textRecognizer.result = buildMlKitText(['Shop còn hoa không?']);
    await tapControls(['New order', 'Scan screenshot']);
    expect(await screen.findByText('No phone number found')).toBeOnTheScreen();
  });
});

describe('the sample photo', () => {
  async function takeSamplePhoto(confidence: number): Promise<TestApp> {
    const app = await launchShop();
    app.services.flowerRecognizer.result = [
      { label: 'plant', confidence: 0.99 },
      { label: 'tulip', confidence },
    ];
    await startOrder();
    await tapControls(['Sample photo', 'Take a photo']);
    await findControl('View sample photo');
    return app;
  }

  test('offers a recognised flower as a chip that adds an editable row', async () => {
    await takeSamplePhoto(0.5);
    await tapControl('Tulip');
    expect(await screen.findByLabelText('Stems of tulip')).toHaveDisplayValue('1');
  });

  test('offers the most used flowers when none is recognised', async () => {
    await takeSamplePhoto(0.49);
    expect(await screen.findByText(/Couldn.t identify flowers/)).toBeOnTheScreen();
    expect(await findControl('Red rose')).toBeOnTheScreen();
  });

  test('survives a killed app and is saved with the order', async () => {
    const firstLaunch = await takeSamplePhoto(0.9);
    await findControl('Tulip');
    await firstLaunch.database.read(async () => undefined);

    const app = await relaunchApp(firstLaunch);
    await tapControls(['New order', '20 red roses · 500k', 'Payment', 'Save order']);
    await screen.findByText('Order #2');
    const photos = await app.database.read((reader) => queryEntities(reader, 'photo', ''));
    expect(photos).toMatchObject([{ kind: 'sample' }]);
    expect(await app.services.photoStorage.listPhotoIds()).toEqual([photos[0]!.id]);
  });

  test('leaves no file when the draft is discarded', async () => {
    const app = await takeSamplePhoto(0.9);
    await tapControls(['Discard draft', 'Yes, discard it']);
    await waitFor(async () => expect(await app.services.photoStorage.listPhotoIds()).toEqual([]));
  });
});
