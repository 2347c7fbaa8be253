import { screen } from '@testing-library/react-native';

import { buildMlKitText } from '../fakes/photos';
import { tapControl } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { buildShop } from '../helpers/records';

test('scanning a chat screenshot offers its phone as a chip that fills the phone field', async () => {
  const app = await launchApp({ changes: [buildShop()] });
  app.services.textRecognizer.result = buildMlKitText([
    'Trần Thu Hà',
    'Shop ơi mình đặt 1 bó hồng đỏ',
    'sđt mình 0903518274 nhé',
  ]);
  await tapControl('New order');

  await tapControl('Scan screenshot');
  await tapControl('090 351 8274');

  expect(await screen.findByDisplayValue('090 351 8274')).toBe(screen.getByLabelText('Phone'));
});
