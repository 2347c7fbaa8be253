import { screen, waitFor } from '@testing-library/react-native';

import * as cardLayout from '../../src/components/OrderCardLayout';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { TEST_TIME } from '../fakes/createFakeServices';
import { findControl, tapControl, typeText, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { buildCustomer, buildOrder, buildPricing, buildShop } from '../helpers/records';

function launchShop(...orders) {
  const changes = orders.map((fields, index) => buildOrder({ number: index + 1, ...fields }));
  return launchApp({ changes: [buildShop(), buildCustomer(), ...changes] });
}

function launchPeakDay(orderCount) {
  const orders = Array.from({ length: orderCount }, (_order, index) => ({
    dueAt: TEST_TIME + HOUR_MS + index * MINUTE_MS,
    pricing: buildPricing(0),
  }));
  return launchShop(...orders);
}

describe('the peak day', () => {
  async function advanceAllOrders() {
    await tapControl('Select');
    await tapControl('Select all');
    await tapControl('Move 50 to In progress');
    await findControl('In progress: 50');
  }

  test('three taps advance 50 orders in one transaction', async () => {
    const app = await launchPeakDay(50);
    const commitTopics = [];
    app.database.subscribe((topics) => commitTopics.push(...topics));

    await advanceAllOrders();

    expect(commitTopics.filter((topic) => topic === 'order')).toHaveLength(1);
  });

  test('the button names no status when the selected orders differ', async () => {
    await launchShop({}, { status: 'delivering' });
    await tapControl('Select');

    await tapControl('Select all');

    expect(await findControl('Move 2 to the next step')).toBeOnTheScreen();
  });

  test('one Undo returns all of them', async () => {
    await launchPeakDay(50);
    await advanceAllOrders();

    await tapControl('Undo');

    expect(await findControl('New: 50')).toBeOnTheScreen();
  });

  test('advancing one of 150 orders renders that card and no other', async () => {
    const renderCard = jest.spyOn(cardLayout, 'OrderCardLayout');
    await launchPeakDay(150);
    await findControl('Move order #3 to In progress');
    const drawnNumbers = new Set(renderCard.mock.calls.map(([props]) => props.order.displayNumber));
    renderCard.mockClear();

    await tapControl('Move order #3 to In progress');
    await findControl('In progress: 1');

    const renderedNumbers = renderCard.mock.calls.map(([props]) => props.order.displayNumber);
    // The list may meanwhile draw further cards for the first time.
    expect(renderedNumbers.filter((number) => drawnNumbers.has(number))).toEqual(['3']);
  });
});

test('a delivery run lists recipients in time order, without the buyer or prepaid amounts', async () => {
  const app = await launchShop(
    { dueAt: TEST_TIME + 3 * HOUR_MS, recipientName: 'Cô Lan', recipientPhone: '0915550142' },
    { recipientName: 'Anh Dũng', address: '7 Võ Văn Tần', isCollectedOnDelivery: true },
    { fulfilment: 'pickup' },
  );
  await tapControl('Select');
  await tapControl('Select all');

  await tapControl('Delivery run');

  await waitFor(() => expect(app.services.fileSharer.sharedTexts).toHaveLength(1));
  expect(app.services.fileSharer.sharedTexts[0].split('\n\n')).toEqual([
    'Tiệm Hoa Mộc Lan: deliveries for Mon 18 Oct',
    '1. 11:41 · #2 · 20 red roses\nAnh Dũng\n7 Võ Văn Tần\nCollect 500,000\u00a0₫',
    '2. 12:41 · #1 · 20 red roses\nCô Lan · 091 555 0142\n45 Lê Lợi, Bến Thành\nCollect nothing',
    'Total to collect: 500,000\u00a0₫',
  ]);
});

test('a tap on a calendar day lists its orders', async () => {
  await launchShop({ dueAt: TEST_TIME + 2 * DAY_MS });
  await tapControl('Calendar');

  await tapControl('Wed 20 Oct, 1 order, Vietnamese Women’s Day, Lunar 21/9');

  expect(await findControl('Move order #1 to In progress')).toBeOnTheScreen();
});

test('the calendar shows its counts after a failed read is retried', async () => {
  const { services } = await launchShop({});
  await findControl('New: 1');
  services.sqlDriver.onStatement = () => {
    throw new Error('I/O error');
  };
  await tapControl('Calendar');
  await screen.findByText('This didn’t load');
  services.sqlDriver.onStatement = () => undefined;

  await tapControl('Try again');

  expect(await screen.findByText('1 order in October')).toBeOnTheScreen();
});

test('Upcoming groups future orders by day', async () => {
  await launchShop({ dueAt: TEST_TIME + 30 * DAY_MS });
  await tapControl('Calendar');

  await tapControl('Upcoming');

  expect(await screen.findByRole('heading', { name: 'Wed 17 Nov' })).toBeOnTheScreen();
});

test('search from the header narrows the orders as the owner types', async () => {
  await launchShop({}, { recipientName: 'Đỗ Thị Điệp' });
  await tapControl('Search orders');
  await screen.findByText('#1');

  await typeText(/^Name, phone/, 'diep');

  await waitUntilTextIsGone('#1');
  expect(screen.getByText('#2')).toBeOnTheScreen();
});

test('a deleted order can be restored from Settings', async () => {
  await launchShop({ deletedAt: TEST_TIME - 29 * DAY_MS });
  await tapControl('Settings');
  await tapControl('Recently deleted');
  await screen.findByText('Gone in 1 day');

  await tapControl('Restore');
  await openScreen('Tabs');

  expect(await findControl('New: 1')).toBeOnTheScreen();
});

describe('printing', () => {
  async function printOrder(tabName) {
    const app = await launchShop({ cardMessage: '<b>Mẹ</b> & con' });
    await openScreen('Ticket', { orderId: 'order-1' });
    await tapControl(tabName);
    await tapControl('Print');
    await waitFor(() => expect(app.services.printer.printedPages).toHaveLength(1));
    return app.services.printer.printedPages[0];
  }

  test('a card message that contains <b> prints as typed', async () => {
    expect(await printOrder('Card')).toContain('&#60;b&#62;Mẹ&#60;/b&#62; &#38; con');
  });

  test('the work ticket lists the flowers', async () => {
    expect(await printOrder('Work ticket')).toContain('20 red rose<');
  });

  test('the work ticket has no price', async () => {
    expect(await printOrder('Work ticket')).not.toContain('500');
  });
});
