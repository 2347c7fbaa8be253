import { fireEvent, screen } from '@testing-library/react-native';

import { queryEntities } from '../../src/db/records';
import type { Order } from '../../src/domain/order';
import { tapControl, typeText } from './gestures';
import type { TestApp } from './launchApp';

/** Goes from Today to the Product step of an order for a new customer. */
export async function startOrder(customerName = 'Lê Quốc Anh'): Promise<void> {
  await tapControl('New order');
  await typeText('Name', customerName);
  await tapControl('Next: Product');
}

/** Goes from Today to the Payment step of an order of 500,000. */
export async function enterOrder(customerName?: string): Promise<void> {
  await startOrder(customerName);
  await typeText('Description', 'Lily vase');
  await typeText('Unit price', '500k');
  await tapControl('Next: Delivery');
  await tapControl('Next: Payment');
  await screen.findByLabelText('Total');
}

/** Taps each control in turn, and returns the number of taps. */
export async function tapControls(names: readonly (string | RegExp)[]): Promise<number> {
  for (const name of names) await tapControl(name);
  return names.length;
}

/** Returns the first card of a customer's order, since Today lists an unpaid order twice. */
export async function findOrderCard(customerName: RegExp) {
  const [card] = await screen.findAllByRole('button', { name: customerName });
  return card!;
}

export async function openOrder(customerName: RegExp): Promise<void> {
  fireEvent.press(await findOrderCard(customerName));
}

/** Returns the stored orders by number. */
export function readOrders(app: TestApp): Promise<Order[]> {
  return app.database.read((reader) => queryEntities(reader, 'order', 'ORDER BY number'));
}
