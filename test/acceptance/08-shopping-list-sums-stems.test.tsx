import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/dates';
import { TEST_TIME } from '../fakes/createFakeServices';
import { tapControl } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildPricing, buildShop } from '../helpers/records';

it('sums two orders for tomorrow with 10 and 5 red roses to "red rose 15"', async () => {
  const orders = [10, 5].map((stems, index) =>
    buildOrder({
      number: index + 1,
      dueAt: TEST_TIME + DAY_MS,
      pricing: buildPricing(500_000, [{ name: 'red rose', stems }]),
    }),
  );
  await launchApp({ changes: [buildShop(), buildCustomer(), ...orders] });

  await tapControl(/^Shopping/);
  await tapControl(/^Tomorrow$/);

  expect(await screen.findByRole('checkbox', { name: 'red rose 15' })).toBeOnTheScreen();
});
