import { canShareCustomerPhone, findStaffDenial } from './staffPermissions';
import type { ProgressStatus } from './status';

const NO_PERMISSIONS = { canStartDelivery: false, canSendInvoice: false };

function findStepDenial(
  status: ProgressStatus,
  toStatus: ProgressStatus,
  { canStartDelivery = false, isCancelled = false, canUndo = false } = {},
) {
  return findStaffDenial(
    { ...NO_PERMISSIONS, canStartDelivery },
    { status, isCancelled, canUndo },
    { action: 'status_changed', toStatus },
  );
}

describe('findStaffDenial', () => {
  it.each([
    ['new', 'in_progress'],
    ['in_progress', 'awaiting_approval'],
    ['delivering', 'delivered'],
  ] as const)('lets any member move from %s to %s', (status, toStatus) => {
    expect(findStepDenial(status, toStatus)).toBeNull();
  });

  it('denies a delivery start without canStartDelivery', () => {
    expect(findStepDenial('awaiting_approval', 'delivering')).toBe('permission_denied');
  });

  it('allows a delivery start with canStartDelivery', () => {
    expect(
      findStepDenial('awaiting_approval', 'delivering', { canStartDelivery: true }),
    ).toBeNull();
  });

  it('denies skipping a status', () => {
    expect(findStepDenial('awaiting_approval', 'delivered')).toBe('invalid_transition');
  });

  it("allows a step back only to undo the member's own step", () => {
    expect(findStepDenial('in_progress', 'new', { canUndo: true })).toBeNull();
    expect(findStepDenial('in_progress', 'new')).toBe('permission_denied');
  });

  it('denies every step of a cancelled job', () => {
    expect(findStepDenial('new', 'in_progress', { isCancelled: true })).toBe('job_cancelled');
  });

  it('denies the invoice without canSendInvoice', () => {
    const job = { status: 'new', isCancelled: false, canUndo: false } as const;
    expect(findStaffDenial(NO_PERMISSIONS, job, { action: 'invoice_sent' })).toBe(
      'permission_denied',
    );
  });
});

describe('canShareCustomerPhone', () => {
  it.each([
    ['pickup', 'Hà', true],
    ['delivery', null, true],
    ['delivery', 'Hà', false],
  ] as const)('for a %s with recipient %s is %s', (fulfilment, recipientName, expected) => {
    expect(canShareCustomerPhone({ fulfilment, recipientName, recipientPhone: null })).toBe(
      expected,
    );
  });
});
