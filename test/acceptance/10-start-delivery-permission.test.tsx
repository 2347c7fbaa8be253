import { screen } from '@testing-library/react-native';

import { updatePermissions } from '../../src/sync/staff/roster';
import { runWithLink } from '../../src/sync/staff/staffLink';
import { findControl, tapControl } from '../helpers/gestures';
import { launchStaffApp } from '../helpers/launchStaffApp';

test('without canStartDelivery, the advance button of an awaiting_approval job is disabled', async () => {
  await launchStaffApp({ status: 'awaiting_approval' }, { canStartDelivery: false });

  expect(await screen.findByRole('button', { name: 'Move order #1 to Delivering' })).toBeDisabled();
  await tapControl('Nguyễn Thu Hà');
  expect(await screen.findByRole('button', { name: 'Start delivery' })).toBeDisabled();
});

test('the button is enabled once the owner grants canStartDelivery', async () => {
  const { owner, memberId } = await launchStaffApp({ status: 'awaiting_approval' });
  await tapControl('Nguyễn Thu Hà');

  await runWithLink(owner, (link) =>
    updatePermissions(link, { memberId, update: { canStartDelivery: true } }),
  );

  expect(await findControl('Start delivery')).toBeEnabled();
});
