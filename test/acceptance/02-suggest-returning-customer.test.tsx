import { screen } from '@testing-library/react-native';

import { tapControl, typeText } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildShop } from '../helpers/records';

test('typing 090 suggests the customer with that phone, and selecting them fills the name', async () => {
  await launchApp({
    changes: [buildShop(), buildCustomer({ name: 'Nguyễn Thu Hà', phone: '0901234567' })],
  });
  await tapControl('New order');

  await typeText('Phone', '090');
  await tapControl(/Nguyễn Thu Hà/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nguyễn Thu Hà');
});
