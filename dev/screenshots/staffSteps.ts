import { randomUUID } from 'node:crypto';

import type { StaffServer } from '../../test/helpers/staffServer';
import type { Preview } from './preview';

// Steps through the staff screens, for the scenes and the Chromium test.

export async function connectPreview({ page }: Preview, server: StaffServer): Promise<void> {
  await page.evaluate(
    (url) => void Object.assign(window.posybook.services.serverConnection, { url }),
    server.url,
  );
}

export async function setOnline({ page }: Preview, isOnline: boolean): Promise<void> {
  await page.evaluate(
    (value) => window.posybook.services.networkMonitor.setOnline(value),
    isOnline,
  );
}

function createEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 4)}@posybook.test`;
}

export async function enterSignInCode(
  { t, typeText, waitForText }: Preview,
  server: StaffServer,
  email: string,
): Promise<void> {
  await waitForText(t('staff.signIn.codeTitle'));
  await typeText(t('staff.signIn.code'), await server.readSignInCode(email));
}

/** Buys Pro and ends on the Staff screen, signed in. */
export async function signInOwner(owner: Preview, server: StaffServer): Promise<void> {
  const { t, page, openScreen, tapControl, typeText, waitForText } = owner;
  const email = createEmail('lan');
  await connectPreview(owner, server);
  await page.evaluate(() => window.posybook.services.billing.setPlan('yearly'));
  await openScreen('Staff');
  await tapControl(t('staff.signIn.action'));
  await typeText(t('staff.signIn.email'), email);
  await tapControl(t('staff.signIn.sendCode'));
  await enterSignInCode(owner, server, email);
  await waitForText(t('staff.list.emptyTitle'));
}

export async function createInviteCode({ t, page, tapControl }: Preview): Promise<string> {
  await tapControl(t('staff.invite.action'));
  return page
    .getByText(/^[A-Z2-9]{6}$/)
    .first()
    .innerText();
}

/** Starts on the Join Shop screen and ends on the code step. Returns the email address. */
export async function submitJoinForm(
  { t, tapControl, typeText }: Preview,
  inviteCode: string,
  name: string,
): Promise<string> {
  const email = createEmail('linh');
  await typeText(t('staff.join.inviteCode'), inviteCode);
  await typeText(t('staff.join.name'), name);
  await typeText(t('staff.signIn.email'), email);
  await tapControl(t('staff.join.submit'));
  return email;
}

export async function assignOrder(
  { t, openScreen, tapControl, waitForText }: Preview,
  orderId: string,
  name: string,
): Promise<void> {
  await openScreen('OrderDetail', { orderId });
  await tapControl(t('staff.assign.action'));
  await waitForText(t('staff.assign.owner'));
  await tapControl(name);
  await waitForText(t('staff.assign.published'));
}
