import { screen } from '@testing-library/react-native';

import type { LocalChange } from '../../src/domain/records';
import { findControl, tapControl, typeText, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../helpers/records';

const OTHER_CUSTOMER = buildCustomer({
  id: 'customer-2',
  name: 'Đỗ Thị Điệp',
  phone: '0915550142',
});

async function openCustomers(changes: LocalChange[]) {
  const app = await launchApp({ changes: [buildShop(), ...changes] });
  await tapControl(/^Customers/);
  return app;
}

async function openCustomerDetail(changes: LocalChange[] = []) {
  const app = await openCustomers([buildCustomer(), ...changes]);
  await tapControl(/090 123 4567/);
  await screen.findByText('Lifetime spend');
  return app;
}

describe('the list', () => {
  it('says so when there are no customers', async () => {
    await openCustomers([]);
    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  it('shows what a customer owes', async () => {
    await openCustomers([buildCustomer(), buildOrder(), buildPayment()]);
    expect(await screen.findByText(/^Owes 300,000/)).toBeOnTheScreen();
  });

  it('finds a name typed without diacritics', async () => {
    await openCustomers([buildCustomer(), OTHER_CUSTOMER]);
    await screen.findByText('Nguyễn Thu Hà');

    await typeText('Search by name or phone', 'do');

    await waitUntilTextIsGone('Nguyễn Thu Hà');
    expect(screen.getByText('Đỗ Thị Điệp')).toBeOnTheScreen();
  });

  it('treats a percent sign as ordinary text', async () => {
    await openCustomers([buildCustomer()]);
    await typeText('Search by name or phone', '%');
    expect(await screen.findByText('No customer found')).toBeOnTheScreen();
  });

  it('reads the next page when the end of the list is in view', async () => {
    const names = Array.from({ length: 32 }, (_, index) => `Khách ${index + 10}`);
    await openCustomers(names.map((name) => buildCustomer({ id: name, name })));
    expect(await screen.findByText('Khách 41')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  it('shows the lifetime spend and the outstanding balance', async () => {
    await openCustomerDetail([buildOrder(), buildPayment(), buildOrder({ number: 2 })]);
    expect(screen.getByLabelText(/^Lifetime spend 1,000,000/)).toBeOnTheScreen();
    expect(await findControl(/^Outstanding balance 800,000/)).toBeOnTheScreen();
  });

  it('shows an edited note', async () => {
    await openCustomerDetail();

    await tapControl('Edit customer');
    await typeText('Note', 'No lilies');
    await tapControl('Save');

    await screen.findByText('Lifetime spend');
    expect(await screen.findByText('No lilies')).toBeOnTheScreen();
  });

  it('keeps an invalid phone in the form, with a message', async () => {
    await openCustomerDetail();

    await tapControl('Edit customer');
    await typeText('Phone', '0901');
    await tapControl('Save');

    expect(await screen.findByText(/^Too short/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0901');
  });

  it('deletes a customer without orders after asking', async () => {
    await openCustomerDetail();

    await tapControl('More actions');
    await tapControl('Delete customer');
    await tapControl('Delete');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  it('refuses to delete a customer with orders', async () => {
    await openCustomerDetail([buildOrder()]);

    await tapControl('More actions');
    await tapControl('Delete customer');

    expect(await screen.findByText('This customer still has orders')).toBeOnTheScreen();
  });

  it('shows the target with the moved orders after a merge', async () => {
    await openCustomerDetail([OTHER_CUSTOMER, buildOrder()]);

    await tapControl('More actions');
    await tapControl('Merge into another customer');
    await tapControl('Đỗ Thị Điệp');
    await screen.findByText(/The number 090 123 4567 won’t be kept/);
    await tapControl('Merge');

    expect(await screen.findByRole('heading', { name: 'Đỗ Thị Điệp' })).toBeOnTheScreen();
    expect(await screen.findByText('Order history · 1')).toBeOnTheScreen();
  });
});
