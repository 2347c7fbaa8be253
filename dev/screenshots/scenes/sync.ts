import type { FakeCloudStorage } from '../../../test/fakes/cloudStorage';
import type { Scene, SceneContext } from '../scene';

type DriveState = Partial<Pick<FakeCloudStorage, 'accountId' | 'uploadState'>>;

/** SQLite in the browser is slow to export and import the demo shop. */
const FIRST_SYNC_TIMEOUT_MS = 120_000;

const DRIVE_STATES = {
  storage_full: { uploadState: 'storage_full' },
  uploading: { uploadState: 'waiting' },
  signed_out: { accountId: null },
  account_changed: { accountId: 'account-2' },
} satisfies Record<string, DriveState>;

async function captureDriveStates({
  t,
  page,
  captureScreen,
  waitForText,
}: SceneContext): Promise<void> {
  for (const state of Object.keys(DRIVE_STATES) as (keyof typeof DRIVE_STATES)[]) {
    await page.evaluate((driveState: DriveState) => {
      const { cloudStorage, clock } = window.posybook.services;
      Object.assign(cloudStorage, driveState);
      // A clock tick starts a sync run.
      clock.setTime(clock.getTime() + 60_000);
    }, DRIVE_STATES[state]);
    await waitForText(t(`sync.state.${state}.message`));
    await captureScreen(state.replace('_', '-'));
  }
}

async function captureAdoption(context: SceneContext): Promise<void> {
  const { t, page, captureScreen, openScreen, tapControl, waitForText } = context;
  await page.evaluate(async () => {
    const { cloudStorage } = window.posybook.services;
    Object.assign(cloudStorage, { accountId: 'account-1', uploadState: 'uploaded' });
    const paths = [...cloudStorage.files.keys()].filter((path) => path.endsWith('.json'));
    cloudStorage.remotePaths = new Set(paths.slice(Math.ceil(paths.length * 0.6)));
    await window.posybook.resetData();
  });
  await waitForText(t('sync.foundShop'));
  await captureScreen('found-shop');
  await tapControl(t('sync.adoptShop'));
  await waitForText(/%$/);
  await captureScreen('first-sync-today');
  await openScreen('CloudSync');
  await waitForText(t('sync.state.first_sync.message'));
  await captureScreen('first-sync');
}

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run(context) {
      const { t, page, captureScreen, openScreen, tapControl, waitForText } = context;
      page.setDefaultTimeout(FIRST_SYNC_TIMEOUT_MS);
      await openScreen('CloudSync');
      await waitForText(t('pro.seePlans'));
      await captureScreen('locked');
      await page.evaluate(() => window.posybook.services.billing.setPlan('yearly'));
      await waitForText(t('sync.state.off.message'));
      await captureScreen('off');
      await tapControl(t('sync.toggle'));
      await waitForText(t('sync.state.synced.message'));
      await captureScreen('synced');
      await tapControl(t('sync.remove'));
      await waitForText(t('sync.removeConfirm'));
      await captureScreen('remove');
      await tapControl(t('common.cancel'));

      await captureDriveStates(context);
      await page.evaluate(() => window.posybook.services.billing.setPlan(null));
      await waitForText(t('sync.state.plan_lapsed.message'));
      await captureScreen('plan-lapsed');
      await captureAdoption(context);
    },
  },
];
