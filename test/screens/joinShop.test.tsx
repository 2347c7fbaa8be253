import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/dates';
import { createInvite } from '../../src/sync/staff/roster';
import { readSession, runWithLink } from '../../src/sync/staff/staffLink';
import { tapControl, typeText } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { createEmail, openOwner, openTeam, server } from '../helpers/staffShop';

async function createInviteCode(): Promise<string> {
  return (await runWithLink(await openOwner(), createInvite)).code;
}

/** Fills in the form, and returns the sign-in code that the server mailed. */
async function submitJoinForm(inviteCode: string): Promise<string> {
  const email = createEmail();
  await launchApp({ serverUrl: server.url });
  await tapControl('I work for a shop');
  await typeText('Invite code', inviteCode);
  await typeText('Your name', 'Linh');
  await typeText('Email', email);
  await tapControl('Join shop');
  await screen.findByText('Check your email');
  return server.readSignInCode(email);
}

test('an invite code in lower case with spaces leads to Jobs', async () => {
  const inviteCode = (await createInviteCode()).toLowerCase().replace(/.../, '$& ');

  await typeText('Sign-in code', await submitJoinForm(inviteCode));

  expect(await screen.findByText('Linh · Tiệm Hoa Mộc Lan')).toBeOnTheScreen();
  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
});

test('a mistyped invite code can be corrected without a second email', async () => {
  const inviteCode = await createInviteCode();
  await typeText('Sign-in code', await submitJoinForm('000000'));
  await screen.findByText(/That invite code doesn’t exist/);

  await typeText('Invite code', inviteCode);
  await tapControl('Join shop');

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test('an expired sign-in code gets its own message', async () => {
  const signInCode = await submitJoinForm('000000');
  await server.advanceClock(11 * MINUTE_MS);

  await typeText('Sign-in code', signInCode);

  expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
});

test('a member who joined before signs in with the email alone', async () => {
  const email = String((await readSession((await openTeam()).staff))?.email);
  await launchApp({ serverUrl: server.url });
  await tapControl('I work for a shop');
  await tapControl('Joined before? Sign in');
  await typeText('Email', email);
  await tapControl('Send code');
  await screen.findByText('Check your email');

  await typeText('Sign-in code', await server.readSignInCode(email));

  expect(await screen.findByText('Nguyễn Thu Hà')).toBeOnTheScreen();
});

test('each invalid field shows its error', async () => {
  await launchApp({ serverUrl: server.url });
  await tapControl('I work for a shop');
  await typeText('Email', 'linh@');

  await tapControl('Join shop');

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

test('a build without a server address says so', async () => {
  await launchApp();

  await tapControl('I work for a shop');

  expect(await screen.findByText('Staff isn’t set up in this app')).toBeOnTheScreen();
});
