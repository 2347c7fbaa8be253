import {
  assignOrder,
  connectPreview,
  createInviteCode,
  enterSignInCode,
  setOnline,
  signInOwner,
  submitJoinForm,
} from '../../dev/screenshots/staffSteps';
import { buildCustomer, buildOrder } from '../helpers/records';
import { startStaffServer, type StaffServer } from '../helpers/staffServer';
import { openTestPreview } from './helpers/openTestPreview';

const TEST_TIMEOUT_MS = 360_000;

let server: StaffServer;

beforeAll(async () => {
  server = await startStaffServer();
});
afterAll(() => server.stop());

test(
  'a Vietnamese owner and an English staff member work on one order side by side',
  async () => {
    const owner = await openTestPreview({ shop: 'emptyShop', language: 'vi' });
    const staff = await openTestPreview({ shop: 'freshInstall', language: 'en' });
    await owner.page.evaluate(
      (changes) => window.posybook.writeChanges(changes),
      [buildCustomer(), buildOrder()],
    );

    await signInOwner(owner, server);
    await connectPreview(staff, server);
    await staff.tapControl('I work for a shop');
    await enterSignInCode(
      staff,
      server,
      await submitJoinForm(staff, await createInviteCode(owner), 'Linh'),
    );
    await owner.waitForText('Linh');
    await assignOrder(owner, 'order-1', 'Linh');

    await staff.tapControl('Nguyễn Thu Hà');
    await setOnline(staff, false);
    await staff.tapControl('Start arranging');
    await staff.tapControl('Add finished photo');
    await staff.tapControl('Take a photo');
    await staff.waitForText('2 changes waiting');
    await setOnline(staff, true);

    const photoSlot = await owner.findControl(owner.t('photos.view.finished'));
    await photoSlot.locator('img').waitFor({ state: 'attached' });
    await owner.waitForText('Mới → Đang làm');
    await owner.openScreen('StaffActivity');
    await owner.waitForText('Linh đã thêm ảnh thành phẩm vào đơn #1');
    await staff.openScreen('StaffActivity');
    await staff.waitForText('Tiệm Hoa Mộc Lan assigned order #1 to you');

    expect([...owner.errors, ...staff.errors]).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
