import type { PickOutcome } from '../../browser/captureServices';
import type { Scene, SceneContext } from '../scene';

async function pickFromCamera(
  { t, page, tapControl }: SceneContext,
  slotLabel: string,
  camera: PickOutcome,
): Promise<void> {
  await page.evaluate(
    (outcomes) => Object.assign(window.posybook.services.imagePicker.outcomes, outcomes),
    { camera },
  );
  await tapControl(slotLabel);
  await tapControl(t('photos.takePhoto'));
}

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run(context) {
      const { t, page, captureScreen, tapControl, findControl, waitForText, scrollToText } =
        context;
      const orderId = await context.findId("orders WHERE status = 'in_progress' ORDER BY due_at");
      await context.openScreen('OrderDetail', { orderId });
      await scrollToText(t('photos.section'));
      await captureScreen('empty-slots');

      await tapControl(t('photos.add.sample'));
      await captureScreen('source');
      await tapControl(t('common.close'));

      await pickFromCamera(context, t('photos.add.sample'), 'denied');
      await waitForText(t('photos.deniedMessage'));
      await captureScreen('denied');
      await tapControl(t('photos.notNow'));

      await pickFromCamera(context, t('photos.add.sample'), 'corrupt');
      await waitForText(t('photos.unreadable'));
      await captureScreen('corrupt');
      await tapControl(t('common.dismiss'));

      await pickFromCamera(context, t('photos.add.sample'), 'wildflowers');
      await findControl(t('photos.view.sample'));
      await pickFromCamera(context, t('photos.add.finished'), 'roses');
      await waitForText(t('photos.sendToCustomer'));
      await captureScreen('slots');

      await tapControl(t('photos.view.finished'));
      await captureScreen('viewer');

      const photoId = await context.findId("photos WHERE kind = 'finished'");
      await page.evaluate((id) => window.posybook.services.photoStorage.deletePhoto(id), photoId);
      await waitForText(t('photos.missing'));
      await captureScreen('missing-file');
    },
  },
];
