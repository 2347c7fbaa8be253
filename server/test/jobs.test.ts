import { eventPageSchema, jobListSchema } from '../../src/api/jobs/jobs.types';
import { createPublication, createStatusCommand, INVOICE, seedMember } from './fixtures';
import {
  changeStatus,
  createShop,
  fetchEvents,
  fetchJobs,
  JOB_ID,
  pool,
  sendRequest,
  setUpServer,
  uploadPhoto,
} from './harness';

setUpServer();

const EVENTS_ROUTE = `POST /jobs/${JOB_ID}/events`;

describe('publications', () => {
  it('gives the assignee the job in the shape of the contract', async () => {
    const { owner, member } = await createShop();
    await uploadPhoto(owner, { kind: 'sample' });
    const { body } = await sendRequest(member, 'GET /jobs');
    expect(jobListSchema.parse(body)).toEqual(body);
  });

  it('stores no field outside the contract', async () => {
    const { owner, member } = await createShop();
    const publication = createPublication(member.memberId);
    const details = { ...publication.details, total: 480_000 };
    await sendRequest(owner, `PUT /jobs/${JOB_ID}`, { ...publication, details });
    expect((await fetchJobs(member))[0].details).toEqual(publication.details);
  });

  it('keeps pasted text with NUL and an unpaired surrogate', async () => {
    const { member, publishJob } = await createShop();
    await publishJob({ details: { note: 'a\0b\ud83c' } });
    expect((await fetchJobs(member))[0].details.note).toBe('a\0b\ud83c');
  });

  it.each([
    ['delivery', null],
    ['pickup', '0901234567'],
  ] as const)(
    "for a %s with a recipient keeps the customer's phone as %s",
    async (fulfilment, expectedPhone) => {
      const { member, publishJob } = await createShop();
      await publishJob({ details: { fulfilment, customerPhone: '0901234567' } });
      expect((await fetchJobs(member))[0].details.customerPhone).toBe(expectedPhone);
    },
  );

  it.each([
    [true, INVOICE],
    [false, null],
  ])('keeps the invoice part only with canSendInvoice (%s)', async (canSendInvoice, expected) => {
    const { member, publishJob } = await createShop('new', { canSendInvoice });
    await publishJob({ invoice: INVOICE });
    expect((await fetchJobs(member))[0].invoice).toEqual(expected);
  });

  it('does not undo Delivered with a stale publication', async () => {
    const { member, publishJob } = await createShop('delivering');
    await changeStatus(member, 'delivering', 'delivered');
    expect((await publishJob({ status: 'delivering' })).body.status).toBe('delivered');
  });

  it('takes the status of the first publication after a withdrawal', async () => {
    const { owner, publishJob } = await createShop();
    await sendRequest(owner, `DELETE /jobs/${JOB_ID}`);
    expect((await publishJob({ status: 'delivering' })).body.status).toBe('delivering');
  });

  it("keeps a withdrawn job's status while the owner has not fetched it", async () => {
    const { owner, member, publishJob } = await createShop('delivering');
    await changeStatus(member, 'delivering', 'delivered');
    await sendRequest(owner, `DELETE /jobs/${JOB_ID}`);
    expect((await publishJob({ status: 'delivering' })).body.status).toBe('delivered');
  });

  it("erases a withdrawn job's details", async () => {
    const { owner } = await createShop();
    await sendRequest(owner, `DELETE /jobs/${JOB_ID}`);
    const { rows } = await pool.query('SELECT details FROM jobs WHERE shop_id = $1', [
      owner.shopId,
    ]);
    expect(rows).toEqual([{ details: null }]);
  });
});

describe('commands', () => {
  it("reaches the owner under the member's name", async () => {
    const { owner, member } = await createShop();
    const command = createStatusCommand('new', 'in_progress');
    await sendRequest(member, EVENTS_ROUTE, command);
    expect(eventPageSchema.parse(await fetchEvents(owner)).events).toEqual([
      {
        id: command.eventId,
        orderId: JOB_ID,
        actorId: member.memberId,
        actorName: 'Lan',
        activity: { action: 'status_changed', fromStatus: 'new', toStatus: 'in_progress' },
        occurredAt: command.occurredAt,
      },
    ]);
  });

  it('returns the stored outcome for a known eventId', async () => {
    const { member } = await createShop();
    const command = createStatusCommand('new', 'in_progress');
    await sendRequest(member, EVENTS_ROUTE, command);
    await changeStatus(member, 'in_progress', 'awaiting_approval');
    const { body } = await sendRequest(member, EVENTS_ROUTE, command);
    expect(body).toEqual({ result: 'applied', status: 'in_progress' });
  });

  it('rejects a stale expectedStatus with the current status', async () => {
    const { member } = await createShop('delivering');
    expect(await changeStatus(member, 'new', 'in_progress')).toEqual({
      result: 'rejected',
      reason: 'status_conflict',
      status: 'delivering',
    });
  });

  it('rejects a delivery start without canStartDelivery', async () => {
    const { member } = await createShop('awaiting_approval', { canStartDelivery: false });
    const { reason } = await changeStatus(member, 'awaiting_approval', 'delivering');
    expect(reason).toBe('permission_denied');
  });

  it.each([
    [true, 'applied'],
    [false, 'rejected'],
  ])(
    'with canSendInvoice %s reports invoice_sent as %s',
    async (canSendInvoice, expectedResult) => {
      const { member } = await createShop('new', { canSendInvoice });
      const command = { eventId: 'event-1', action: 'invoice_sent', occurredAt: 1 };
      expect((await sendRequest(member, EVENTS_ROUTE, command)).body.result).toBe(expectedResult);
    },
  );

  it('rejects a status change after cancellation', async () => {
    const { member, publishJob } = await createShop();
    await publishJob({ isCancelled: true });
    expect((await changeStatus(member, 'new', 'in_progress')).reason).toBe('job_cancelled');
  });

  it('rejects a status change after reassignment', async () => {
    const { owner, member, publishJob } = await createShop();
    await publishJob({ assigneeId: (await seedMember(pool, owner.shopId)).memberId });
    expect((await changeStatus(member, 'new', 'in_progress')).reason).toBe('job_reassigned');
  });

  it('lets a member undo their last step, and no further', async () => {
    const { member } = await createShop('in_progress');
    await changeStatus(member, 'in_progress', 'awaiting_approval');
    const firstUndo = await changeStatus(member, 'awaiting_approval', 'in_progress');
    const secondUndo = await changeStatus(member, 'in_progress', 'new');
    expect([firstUndo.result, secondUndo.result]).toEqual(['applied', 'rejected']);
  });

  it("does not let a member undo the owner's step", async () => {
    const { owner, member } = await createShop();
    await changeStatus(owner, 'new', 'in_progress');
    expect((await changeStatus(member, 'in_progress', 'new')).reason).toBe('permission_denied');
  });

  it('lets the owner skip statuses', async () => {
    const { owner } = await createShop();
    expect((await changeStatus(owner, 'new', 'delivered')).result).toBe('applied');
  });
});

describe('the event feed', () => {
  it('returns only the events after the cursor', async () => {
    const { owner, member } = await createShop();
    await changeStatus(member, 'new', 'in_progress');
    const { cursor } = await fetchEvents(owner);
    await changeStatus(member, 'in_progress', 'awaiting_approval');
    expect((await fetchEvents(owner, cursor)).events).toMatchObject([
      { activity: { toStatus: 'awaiting_approval' } },
    ]);
  });

  it('restarts from a cursor that the shop never issued', async () => {
    const { owner, member } = await createShop();
    await changeStatus(member, 'new', 'in_progress');
    expect((await fetchEvents(owner, 9999)).events).toHaveLength(1);
  });

  it('returns an empty page when the wait expires', async () => {
    const { owner } = await createShop();
    const { body } = await sendRequest(owner, 'GET /events?waitSeconds=0.1');
    expect(body).toEqual({ events: [], cursor: 0, hasMore: false });
  });
});
