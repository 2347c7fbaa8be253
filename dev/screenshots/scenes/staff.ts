import { SESSION_TOKEN_KEY } from '../../../src/sync/staff/staffLink';
import { startStaffServer, type StaffServer } from '../../../test/helpers/staffServer';
import { openPreview, type Preview, type ShopSetup } from '../preview';
import type { Scene, SceneContext } from '../scene';
import {
  assignOrder,
  connectPreview,
  createInviteCode,
  enterSignInCode,
  setOnline,
  signInOwner,
  submitJoinForm,
} from '../staffSteps';

const STAFF_NAME = 'Trần Mỹ Linh';
const UNASSIGNED_ORDERS =
  'orders WHERE assignee_id IS NULL AND deleted_at IS NULL AND cancelled_at IS NULL';

type TwoPhoneRun = (
  context: SceneContext,
  otherPhone: Preview,
  server: StaffServer,
) => Promise<void>;

/** Runs a scene beside a second phone and a throwaway server, so it needs PostgreSQL. */
function defineTwoPhoneScene(shop: ShopSetup, otherShop: ShopSetup, run: TwoPhoneRun): Scene {
  return {
    shop,
    async run(context) {
      const { page, language, errors } = context;
      const browser = page.context().browser();
      if (!browser) throw new Error('The scene’s page has no browser.');
      const otherPhone = await openPreview(browser, page.url(), { language, shop: otherShop });
      const server = await startStaffServer();
      try {
        const previewTime = await page.evaluate(() => window.posybook.services.clock.getTime());
        await server.advanceClock(Math.max(0, previewTime - Date.now()));
        await run(context, otherPhone, server);
      } finally {
        await otherPhone.page.context().close();
        await setOnline(context, false);
        await server.stop();
        // Chromium logs each request that a scene has the server refuse.
        const faults = errors.filter((error) => !error.startsWith('Failed to load resource'));
        errors.splice(0, errors.length, ...faults);
      }
    },
  };
}

async function assignFirstOrder(owner: Preview, condition: string): Promise<string> {
  const orderId = await owner.findId(`${UNASSIGNED_ORDERS} AND ${condition} ORDER BY due_at`);
  await assignOrder(owner, orderId, STAFF_NAME);
  return orderId;
}

async function cancelJob({ page }: Preview, orderId: string): Promise<void> {
  const publication = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.evaluate((id) => {
    const cancelledAt = window.posybook.services.clock.getTime();
    return window.posybook.writeChanges([{ type: 'order', id, fields: { cancelledAt } }]);
  }, orderId);
  await publication;
}

async function addFinishedPhoto({ t, tapControl, findControl }: Preview): Promise<void> {
  await tapControl(t('photos.add.finished'));
  await tapControl(t('photos.takePhoto'));
  await findControl(t('photos.view.finished'));
}

const captureOwnerScreens: TwoPhoneRun = async (owner, staff, server) => {
  const { t, page, captureScreen, openScreen, tapControl, waitForText } = owner;
  await openScreen('Staff');
  await waitForText(t('pro.seePlans'));
  await captureScreen('locked');
  await page.evaluate(() => window.posybook.services.billing.setPlan('yearly'));
  await waitForText(t('staff.intro.title'));
  await captureScreen('introduction');
  await tapControl(t('staff.signIn.action'));
  await captureScreen('sign-in');
  await signInOwner(owner, server);
  await captureScreen('list-empty');

  await connectPreview(staff, server);
  await staff.openScreen('JoinShop');
  await enterSignInCode(
    staff,
    server,
    await submitJoinForm(staff, await createInviteCode(owner), STAFF_NAME),
  );
  await waitForText(STAFF_NAME);
  const orderId = await assignFirstOrder(owner, "status = 'new'");
  await owner.scrollToText(t('photos.kind.sample'));
  await captureScreen('assignee');
  await tapControl(STAFF_NAME);
  await captureScreen('assignee-picker');
  await tapControl(t('common.close'));

  await staff.openScreen('JobDetail', { jobId: orderId });
  await staff.tapControl(t('status.advance.new'));
  await addFinishedPhoto(staff);
  await openScreen('Staff');
  await createInviteCode(owner);
  await captureScreen('list');
  await tapControl(t('staff.remove.action', { name: STAFF_NAME }));
  await captureScreen('remove');
  await tapControl(t('common.cancel'));
  await openScreen('StaffActivity');
  await captureScreen('activity');
  await openScreen('Tabs');
  await captureScreen('today');

  await page.evaluate(
    (key) => window.posybook.services.secureStorage.deleteItem(key),
    SESSION_TOKEN_KEY,
  );
  await setOnline(owner, true);
  await waitForText(t('staff.signIn.expiredTitle'));
  await captureScreen('session-expired');
};

const captureStaffScreens: TwoPhoneRun = async (staff, owner, server) => {
  const { t, page, captureScreen, openScreen, tapControl, typeText, waitForText } = staff;
  await signInOwner(owner, server);
  await connectPreview(staff, server);
  await tapControl(t('staff.join.welcomeAction'));
  await captureScreen('join');
  const email = await submitJoinForm(staff, await createInviteCode(owner), STAFF_NAME);
  await typeText(t('staff.signIn.code'), '000000');
  await waitForText(t('staff.error.code_invalid'));
  await captureScreen('code-error');
  await enterSignInCode(staff, server, email);
  await waitForText(t('staff.jobs.emptyTitle'));
  await captureScreen('jobs-empty');

  await owner.tapControl(t('staff.list.canSendInvoice'));
  const lockedJobId = await assignFirstOrder(owner, "status = 'awaiting_approval'");
  const jobId = await assignFirstOrder(
    owner,
    "status = 'new' AND is_collected_on_delivery AND total > paid_amount",
  );
  await assignFirstOrder(owner, "status = 'in_progress'");
  await openScreen('JobDetail', { jobId: lockedJobId });
  await waitForText(t('staff.jobs.ownerStartsDeliveryMessage'));
  await captureScreen('job-locked');
  await openScreen('JobDetail', { jobId });
  await captureScreen('job');
  await tapControl(t('orderDetail.invoice'));
  await captureScreen('job-invoice');

  await openScreen('JobDetail', { jobId });
  await setOnline(staff, false);
  await tapControl(t('status.advance.new'));
  await addFinishedPhoto(staff);
  await page.getByText(t('common.undo'), { exact: true }).waitFor({ state: 'detached' });
  await captureScreen('job-offline');
  await openScreen('Jobs');
  await captureScreen('jobs-offline');

  await cancelJob(owner, jobId);
  await setOnline(staff, true);
  await waitForText(t('staff.outbox.reason.job_cancelled'));
  await page.getByRole('img', { name: t('staff.jobs.unsent') }).waitFor({ state: 'detached' });
  await captureScreen('jobs-rejected');
  await tapControl(t('common.dismiss'));
  await openScreen('StaffSettings');
  await captureScreen('settings');

  await openScreen('Jobs');
  await owner.page.evaluate(() => window.posybook.services.billing.setPlan(null));
  await waitForText(t('staff.jobs.pausedTitle'));
  await captureScreen('jobs-paused');
  await owner.page.evaluate(() => window.posybook.services.billing.setPlan('yearly'));
  await owner.openScreen('Staff');
  await owner.tapControl(t('staff.remove.action', { name: STAFF_NAME }));
  await owner.tapControl(t('staff.remove.confirm'));
  await owner.tapControl(t('staff.assign.owner'));
  await waitForText(t('staff.jobs.removedMessage'));
  await captureScreen('jobs-removed');
};

export const scenes: Scene[] = [
  defineTwoPhoneScene('normalDay', 'freshInstall', captureOwnerScreens),
  defineTwoPhoneScene('freshInstall', 'normalDay', captureStaffScreens),
];
