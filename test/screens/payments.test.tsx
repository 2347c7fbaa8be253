import { fireEvent, screen } from '@testing-library/react-native';

import { findControl, tapControl, typeText } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../helpers/records';

async function openOrder(paidAmount = 200_000) {
  const app = await launchApp({
    changes: [buildShop(), buildCustomer(), buildOrder(), buildPayment({ amount: paidAmount })],
  });
  await openScreen('OrderDetail', { orderId: 'order-1' });
  return app;
}

function readPayments(app) {
  return app.database.read((reader) =>
    reader.query('SELECT amount, paid_at AS paidAt FROM payments ORDER BY rowid'),
  );
}

test('a double tap on Save payment records the amount due once', async () => {
  const app = await openOrder();
  await tapControl('Record payment');
  const saveButton = await findControl('Save payment');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByLabelText('Due 0 ₫');
  expect(await readPayments(app)).toMatchObject([{ amount: 200_000 }, { amount: 300_000 }]);
});

test('the main button of a delivered order collects what is due', async () => {
  await launchApp({ changes: [buildShop(), buildCustomer(), buildOrder({ status: 'delivered' })] });
  await openScreen('OrderDetail', { orderId: 'order-1' });
  await tapControl('Collect 500,000 ₫');

  await tapControl('Save payment');

  expect(await screen.findByLabelText('Due 0 ₫')).toBeOnTheScreen();
});

test('a payment can be given an earlier date', async () => {
  const app = await openOrder();
  await tapControl('Record payment');
  await tapControl('Date: Today');
  await typeText('YYYY-MM-DD', '2027-10-15');
  await tapControl('Done');

  await tapControl('Save payment');

  await screen.findByLabelText('Due 0 ₫');
  expect((await readPayments(app))[1].paidAt).toBe(Date.parse('2027-10-15T09:41:00+07:00'));
});

test('an ambiguous amount offers its readings', async () => {
  await openOrder();
  await tapControl('Record payment');
  await typeText('Amount', '100');
  await tapControl('Save payment');

  await tapControl('100,000 ₫');

  expect(await screen.findByDisplayValue('100,000')).toBeOnTheScreen();
});

test('a failed save keeps the typed amount and says so', async () => {
  const app = await openOrder();
  await tapControl('Record payment');
  await typeText('Amount', '150k');
  app.services.sqlDriver.onStatement = (statement) => {
    if (statement.includes('INSERT INTO payments')) throw new Error('disk full');
  };

  await tapControl('Save payment');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('150k')).toBeOnTheScreen();
});

test('overpaying asks first, then shows Overpaid', async () => {
  const app = await openOrder();
  await tapControl('Record payment');
  await typeText('Amount', '350k');
  await tapControl('Save payment');
  await screen.findByText('This is 50,000 ₫ more than is due.');
  app.services.clock.advanceTime(1000);

  await tapControl('Record the overpayment');

  expect(await screen.findByLabelText('Overpaid 50,000 ₫')).toBeOnTheScreen();
});

test('refunding an overpayment leaves nothing due', async () => {
  await openOrder(550_000);
  await tapControl('Refund 50,000 ₫');

  await tapControl('Save refund');

  expect(await screen.findByLabelText('Due 0 ₫')).toBeOnTheScreen();
});

test('a voided payment no longer counts', async () => {
  await openOrder();
  await tapControl('Deposit');

  await tapControl('Void this entry');

  expect(await screen.findByLabelText('Due 500,000 ₫')).toBeOnTheScreen();
});

test.each([
  ['Cancel and refund 200,000 ₫', 'Due 0 ₫'],
  ['Cancel and keep the money', 'Kept after cancelling 200,000 ₫'],
])('"%s" on a paid order ends with "%s"', async (answer, expectedRow) => {
  await openOrder();
  await tapControl('Cancel order');

  await tapControl(answer);

  expect(await screen.findByLabelText(expectedRow)).toBeOnTheScreen();
});

describe('sharing the invoice', () => {
  async function shareInvoice() {
    const app = await openOrder();
    await tapControl('Invoice');
    await tapControl('Share invoice');
    await tapControl('Back');
    return app;
  }

  test('sends a PNG', async () => {
    const app = await shareInvoice();
    await screen.findByText('Invoice shared');
    expect(app.services.fileSharer.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  });

  test('is logged on the order', async () => {
    await shareInvoice();
    expect(await screen.findByText('Invoice shared')).toBeOnTheScreen();
  });
});

describe('a customer with two unpaid orders', () => {
  async function openStatement() {
    const app = await launchApp({
      changes: [buildShop(), buildCustomer(), buildOrder(), buildOrder({ number: 2 })],
    });
    await tapControl('Still owed · 2 orders');
    await tapControl('2 orders · From today');
    return app;
  }

  test('is settled by one payment', async () => {
    await openStatement();
    await tapControl('Record payment');

    await tapControl('Save payment');

    expect(await screen.findByText('All paid up')).toBeOnTheScreen();
  });

  test('can be sent a reminder with the total and the transfer note', async () => {
    const app = await openStatement();

    await tapControl('Send a polite reminder');

    expect(app.services.fileSharer.sharedTexts).toEqual([
      expect.stringMatching(/1,000,000\s₫[^]*Note: DH1 2$/),
    ]);
  });
});
