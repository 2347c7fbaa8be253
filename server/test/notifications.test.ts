import { randomUUID } from 'node:crypto';

import { notificationPageSchema } from '../../src/api/notifications/notifications.types';
import { createInboxPushGateway } from '../src/notifications/inbox';
import { seedMember, seedUser } from './fixtures';
import {
  changeStatus,
  createShop,
  pool,
  sendRequest,
  server,
  setUpServer,
  uploadPhoto,
  waitForNotifications,
} from './harness';

setUpServer();

const ASSIGNMENT_TEXT = 'Tiệm Hoa Mây assigned order #128 to you';

it('tells the owner of a finished photo', async () => {
  const { owner, member } = await createShop();
  await uploadPhoto(member);
  expect(await waitForNotifications(owner, 1)).toEqual([
    'Lan added a finished photo to order #128',
  ]);
});

it("renders each text in its receiver's language", async () => {
  const { owner, member } = await createShop('awaiting_approval');
  await sendRequest(owner, 'PUT /notifications/registration', { language: 'vi' });
  await changeStatus(member, 'awaiting_approval', 'delivering');
  expect(await waitForNotifications(owner, 1)).toEqual(['Lan đã chuyển đơn #128 sang Đang giao']);
  expect(await waitForNotifications(member, 1)).toEqual([ASSIGNMENT_TEXT]);
});

it('calls a pickup in Delivering ready for pickup', async () => {
  const { owner, member, publishJob } = await createShop('awaiting_approval');
  await publishJob({ details: { fulfilment: 'pickup' } });
  await changeStatus(member, 'awaiting_approval', 'delivering');
  expect(await waitForNotifications(owner, 1)).toEqual([
    'Lan moved order #128 to Ready for pickup',
  ]);
});

it.each([
  [{ details: { address: '9 Lê Lợi' } }, 'Tiệm Hoa Mây updated order #128'],
  [
    { details: { amountToCollect: 0 } },
    'Tiệm Hoa Mây changed the amount to collect for order #128',
  ],
  [{ isCancelled: true }, 'Tiệm Hoa Mây cancelled order #128'],
])('tells the assignee of the change %j', async (change, expectedText) => {
  const { member, publishJob } = await createShop();
  await publishJob(change);
  expect(await waitForNotifications(member, 2)).toEqual([ASSIGNMENT_TEXT, expectedText]);
});

it('tells both members of a reassignment', async () => {
  const { owner, member, publishJob } = await createShop();
  const nextMember = await seedMember(pool, owner.shopId);
  await publishJob({ assigneeId: nextMember.memberId });
  expect(await waitForNotifications(member, 2)).toContain(
    'Order #128 is no longer assigned to you',
  );
  expect(await waitForNotifications(nextMember, 1)).toEqual([ASSIGNMENT_TEXT]);
});

it('sends nothing for an unchanged publication', async () => {
  const { owner, member, publishJob } = await createShop();
  await publishJob();
  await uploadPhoto(owner, { kind: 'sample' });
  expect(await waitForNotifications(member, 2)).toEqual([
    ASSIGNMENT_TEXT,
    'Tiệm Hoa Mây added a sample photo to order #128',
  ]);
});

it('answers a waiting poll with the new notification', async () => {
  const { owner, member } = await createShop();
  const poll = sendRequest(owner, 'GET /notifications?waitSeconds=25');
  await changeStatus(member, 'new', 'in_progress');
  expect(notificationPageSchema.parse((await poll).body).notifications).toMatchObject([
    { text: 'Lan moved order #128 to In progress', orderId: 'order-1' },
  ]);
});

it('retries a failed send', async () => {
  const { owner, member } = await createShop();
  await waitForNotifications(member, 1);
  await server.failNextPushSends(2);
  await changeStatus(member, 'new', 'in_progress');
  expect(await waitForNotifications(owner, 1)).toEqual(['Lan moved order #128 to In progress']);
});

it('hands each message to the gateway as a template with its parameters', async () => {
  const { member } = await createShop();
  await waitForNotifications(member, 1);
  const messages = await server.listPushMessages();
  expect(messages.filter(({ userId }) => userId === member.userId)).toMatchObject([
    { template: 'job_assigned', params: { actor: 'Tiệm Hoa Mây', number: '128' } },
  ]);
});

it('stores a repeated send once', async () => {
  const user = await seedUser(pool);
  const inbox = createInboxPushGateway(pool);
  const params = { actor: 'Mai', notificationId: randomUUID(), createdAt: Date.now() };
  await inbox.send(user.userId, 'staff_joined', params);
  await inbox.send(user.userId, 'staff_joined', params);
  expect(await waitForNotifications(user, 1)).toEqual(['Mai joined your shop']);
});
