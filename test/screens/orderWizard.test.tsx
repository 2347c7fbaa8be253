import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { queryEntities } from '../../src/db/records';
import { DAY_MS } from '../../src/domain/dates';
import { TEST_TIME } from '../fakes/createFakeServices';
import { findControl, tapControl, typeText, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import {
  buildCustomer,
  buildOrder,
  buildPayment,
  buildPricing,
  buildShop,
  CUSTOMER_ID,
} from '../helpers/records';
import { enterOrder, openOrder, readOrders, startOrder, tapControls } from '../helpers/wizardSteps';

const PAST_ORDER = buildOrder({
  status: 'delivered',
  dueAt: TEST_TIME - DAY_MS,
  deliveredAt: TEST_TIME - DAY_MS,
  recipientName: 'Cô Lan',
});

function launchShopWithOrder(order = PAST_ORDER): Promise<TestApp> {
  return launchApp({ changes: [buildShop(), buildCustomer(), order] });
}

describe('speed', () => {
  test('a returning customer takes at most 10 taps and 3 characters from Today', async () => {
    const app = await launchShopWithOrder();
    let tapCount = await tapControls(['New order']);
    expect(await screen.findByLabelText('Phone')).toHaveProp('autoFocus', true);
    await typeText('Phone', '090');
    tapCount += await tapControls([
      /090 123 4567/,
      'Next: Product',
      '20 red roses · 500k',
      'Next: Delivery',
      'Tomorrow',
      '10:00',
      /Cô Lan/,
      'Next: Payment',
      'Save order',
    ]);

    await screen.findByText('Order #2');
    expect(tapCount).toBeLessThanOrEqual(10);
    expect((await readOrders(app))[1]).toMatchObject({
      customerId: CUSTOMER_ID,
      pricing: buildPricing(),
      dueAt: Date.parse('2027-10-19T10:00:00+07:00'),
      recipientName: 'Cô Lan',
      address: '45 Lê Lợi, Bến Thành',
    });
  });

  test.each([
    ['a delivered order', PAST_ORDER],
    ['an open order', buildOrder({ recipientName: 'Cô Lan' })],
  ])('Order again on %s takes at most 5 taps from Today', async (_description, order) => {
    const app = await launchShopWithOrder(order);
    await openOrder(/Nguyễn Thu Hà/);
    const tapCount =
      1 + (await tapControls(['Order again', 'Tomorrow', 'Next: Payment', 'Save order']));

    await screen.findByText('Order #2');
    expect(tapCount).toBeLessThanOrEqual(5);
    expect((await readOrders(app))[1]).toMatchObject({
      status: 'new',
      pricing: buildPricing(),
      recipientName: 'Cô Lan',
    });
  });
});

describe('the Customer step', () => {
  test('shows the debt of a suggested customer', async () => {
    await launchShopWithOrder();
    await tapControl('New order');
    await typeText('Name', 'ha');
    expect(await findControl(/090 123 4567/)).toHaveTextContent(/Owes 500,000/);
  });

  test('shows each error beside its field and keeps the typed text', async () => {
    await launchShopWithOrder();
    await tapControl('New order');
    await typeText('Phone', '0123');
    await tapControl('Next: Product');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
    expect(screen.getByText(/Too short/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0123');
  });

  test.each([
    [/Yes, it’s Nguyễn Thu Hà/, ['Nguyễn Thu Hà']],
    [/No, someone else/, ['Nguyễn Thu Hà', 'Anh Dũng']],
  ])(
    'asks about a shared phone, and %s never changes the stored name',
    async (answer, expectedNames) => {
      const app = await launchShopWithOrder();
      await tapControl('New order');
      await typeText('Phone', '0901234567');
      await typeText('Name', 'Anh Dũng');
      await tapControls(['Next: Product', answer, '20 red roses · 500k', 'Payment', 'Save order']);

      await screen.findByText('Order #2');
      const customers = await app.database.read((reader) =>
        queryEntities(reader, 'customer', 'ORDER BY rowid'),
      );
      expect(customers.map((customer) => customer.name)).toEqual(expectedNames);
    },
  );
});

describe('the Product step', () => {
  test('completes a flower name', async () => {
    await launchShopWithOrder();
    await startOrder();
    await tapControl('Add flower');
    await typeText('Flower name', 'huong d');
    await tapControl('Sunflower');
    await waitUntilTextIsGone('Flower name');
    expect(screen.getByLabelText('Stems of sunflower')).toHaveDisplayValue('1');
  });

  test('adds a stem on the plus button', async () => {
    await launchShopWithOrder();
    await startOrder();
    await typeText('Description', 'Sunflower basket');
    await tapControls(['1 sunflower', 'More sunflower']);
    expect(screen.getByLabelText('Stems of sunflower')).toHaveDisplayValue('2');
  });

  test('adds a flower that the description names, with its stems', async () => {
    await launchShopWithOrder();
    await startOrder();
    await typeText('Description', 'bo 15 huong duong');
    await tapControl('15 sunflower');
    expect(await screen.findByLabelText('Stems of sunflower')).toHaveDisplayValue('15');
  });

  test('is shown with its error when the order is saved without a product', async () => {
    await launchShopWithOrder();
    await startOrder();
    await screen.findByLabelText('Description');
    await tapControls(['Payment', 'Save order']);
    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Product' })).toBeSelected();
  });
});

describe('the Delivery step', () => {
  test('counts the orders already due in the chosen hour', async () => {
    await launchShopWithOrder(buildOrder({ dueAt: Date.parse('2027-10-18T15:30:00+07:00') }));
    await tapControl('New order');
    await screen.findByLabelText('Phone');
    await tapControls(['Delivery', '15:00']);
    expect(await screen.findByText('1 order already due 15:00–16:00')).toBeOnTheScreen();
  });

  test('warns about a time in the past and still saves it', async () => {
    await launchShopWithOrder();
    await enterOrder();
    await tapControls(['Back', 'Tomorrow', '08:00', 'Today']);
    expect(await screen.findByText(/This time has already passed/)).toBeOnTheScreen();
    await tapControls(['Next: Payment', 'Save order']);
    expect(await screen.findByText('Order #2')).toBeOnTheScreen();
  });
});

describe('the Payment step', () => {
  test('shows a typed total as a discount until Recalculate', async () => {
    await launchShopWithOrder();
    await enterOrder();
    await typeText('Total', '450k');
    expect(await screen.findByLabelText(/^Discount −50,000/)).toBeOnTheScreen();
    await tapControl('Recalculate');
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('500,000');
  });

  test('refuses a deposit above the total', async () => {
    await launchShopWithOrder();
    await enterOrder();
    await typeText('Deposit', '600k');
    await tapControl('Save order');
    expect(await screen.findByText('The deposit can’t be more than the total.')).toBeOnTheScreen();
  });

  test('writes one order for a double tap on Save', async () => {
    const app = await launchApp({ changes: [buildShop()] });
    await enterOrder();
    const saveButton = await findControl('Save order');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Order #1');
    expect(await readOrders(app)).toHaveLength(1);
  });

  test('opens a blank form after Save and add another', async () => {
    await launchApp({ changes: [buildShop()] });
    await enterOrder();
    await tapControl('Save and add another');
    expect(await screen.findByText('Order #1 saved')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('editing', () => {
  async function openEditForm(): Promise<void> {
    await launchApp({
      changes: [
        buildShop(),
        buildCustomer(),
        buildOrder({ depositAmount: 200_000 }),
        buildPayment(),
      ],
    });
    await openOrder(/Nguyễn Thu Hà/);
    await tapControls(['Edit order', 'Delivery']);
    await typeText('Address', '18 Pasteur');
  }

  test('500,000 with a deposit of 200,000 still has 300,000 due after a save', async () => {
    await openEditForm();
    await tapControl('Save changes');
    await waitUntilTextIsGone('Edit order #1');
    expect(await screen.findByText('18 Pasteur')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Due 300,000/)).toBeOnTheScreen();
  });

  test('closing with changes asks first', async () => {
    await openEditForm();
    await tapControl('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous step', async () => {
    await launchShopWithOrder();
    await startOrder('Chị Yến');
    await screen.findByLabelText('Description');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Chị Yến');
  });
}
