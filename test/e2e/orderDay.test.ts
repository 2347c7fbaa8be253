import { openTestPreview } from './helpers/openTestPreview';

test('an order goes from onboarding to delivered and paid, and is there after a reload', async () => {
  const { page, errors, tapControl, typeText, waitForText } = await openTestPreview({
    shop: 'freshInstall',
  });
  await tapControl('Set up my shop');
  await typeText('Shop name', 'Tiệm Hoa Mộc Lan');
  await tapControl('Next');
  await tapControl('Skip');

  await tapControl('New order');
  await typeText('Phone', '0901234567');
  await typeText('Name', 'Nguyễn Thu Hà');
  await tapControl('Next: Product');
  await typeText('Description', '20 red roses');
  await typeText('Unit price', '500k');
  await tapControl('Next: Delivery');
  await typeText('Address', '45 Lê Lợi');
  await tapControl('Next: Payment');
  await typeText('Deposit', '200k');
  await tapControl('Save order');
  await waitForText('Order #1');

  await tapControl('Record payment');
  await tapControl('Save payment');
  await page.getByRole('group', { name: 'Due 0' }).waitFor();
  for (const label of [
    'Start arranging',
    'Send for approval',
    'Start delivery',
    'Mark delivered',
  ]) {
    // A second tap within the double-tap interval is ignored.
    await page.evaluate(() => {
      const { clock } = window.posybook.services;
      clock.setTime(clock.getTime() + 1000);
    });
    await tapControl(label);
  }
  await waitForText(/^Delivered at/);

  await page.reload();
  await tapControl('Customers');
  await tapControl('Nguyễn Thu Hà');
  await tapControl('20 red roses');
  await page.getByRole('group', { name: 'Due 0' }).waitFor();
  expect(await page.getByRole('button', { name: 'Status: Delivered' }).isVisible()).toBe(true);
  expect(errors).toEqual([]);
});
