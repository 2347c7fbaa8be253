import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'promptparse';
import QRCode from 'react-native-qrcode-svg';

import { tapControl } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../helpers/records';

test('with 200,000 of 500,000 deposited, the remaining QR and the image ask for 300,000', async () => {
  await launchApp({
    changes: [
      buildShop(),
      buildCustomer(),
      buildOrder({ depositAmount: 200_000 }),
      buildPayment({ amount: 200_000 }),
    ],
  });
  const [orderCard] = await screen.findAllByText('Nguyễn Thu Hà');
  fireEvent.press(orderCard);
  await tapControl('Invoice');
  await tapControl('Deposit');
  await screen.findByText('This deposit is already recorded as received.');

  await tapControl('Remaining');

  expect(await screen.findByLabelText('Due 300,000 ₫')).toBeOnTheScreen();
  expect(parse(screen.UNSAFE_getByType(QRCode).props.value, true).getTagValue('54')).toBe('300000');
});
