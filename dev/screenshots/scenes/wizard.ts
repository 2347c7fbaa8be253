import type { WizardStep } from '../../../src/domain/orderDraft/draft';
import type { Scene, SceneContext } from '../scene';

const LONG_NAME = 'Công ty Trách nhiệm hữu hạn Thương mại Dịch vụ Hoàng Gia Phát';

function showNextStep({ t, tapControl }: SceneContext, step: WizardStep): Promise<void> {
  return tapControl(t('wizard.nextStep', { step: t(`wizard.steps.${step}`) }));
}

async function takeReturningCustomerOrder(context: SceneContext): Promise<void> {
  const { t, page, captureScreen, tapControl, typeText, waitForText, scrollToText } = context;
  await tapControl(t('common.newOrder'));
  await waitForText(t('wizard.steps.customer'));
  await captureScreen('customer-blank');
  await typeText(t('wizard.phone'), '090');
  await waitForText(/^090 123 4567/);
  await captureScreen('customer-suggestions');
  await tapControl('090 123 4567');
  await waitForText(t('wizard.savedCustomer'));
  await captureScreen('customer-selected');

  await showNextStep(context, 'product');
  await page.getByRole('checkbox').first().click();
  await captureScreen('product');
  await tapControl(t('wizard.flowers.add'));
  await typeText(t('wizard.flowers.name'), 'hong');
  await captureScreen('flower-sheet');
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await showNextStep(context, 'delivery');
  await tapControl(t('common.tomorrow'));
  await tapControl('09:00');
  await page.getByRole('checkbox', { name: '·' }).first().click();
  await captureScreen('delivery');

  await showNextStep(context, 'payment');
  await captureScreen('payment');
  await typeText(t('payments.deliveryFee'), '30k');
  await typeText(t('payments.total'), '480k');
  await tapControl('50%');
  await captureScreen('payment-discount');
  await scrollToText(t('wizard.depositReceivedOn'));
  await captureScreen('payment-deposit');

  await tapControl(t('common.close'));
  await tapControl(t('common.newOrder'));
  await waitForText(t('wizard.draft.resumed'));
  await captureScreen('resumed');
  await tapControl(t('common.close'));
  const orderId = await context.findId(
    "orders WHERE status = 'in_progress' AND deposit_amount > 0",
  );
  await context.openScreen('OrderWizard', { repeatOrderId: orderId });
  await waitForText(t('wizard.draft.unfinishedTitle'));
  await captureScreen('unfinished-draft');
  await tapControl(t('common.close'));

  await context.openScreen('OrderWizard', { editOrderId: orderId });
  await waitForText(t('wizard.savedCustomer'));
  await captureScreen('edit');
}

async function showRefusals(context: SceneContext): Promise<void> {
  const { t, page, captureScreen, tapControl, typeText, waitForText } = context;
  await tapControl(t('common.newOrder'));
  await typeText(t('wizard.phone'), '0123');
  await showNextStep(context, 'product');
  await waitForText(t('validation.required'));
  await captureScreen('customer-errors');
  await typeText(t('wizard.phone'), '0901234567');
  await typeText(t('wizard.name'), LONG_NAME);
  await showNextStep(context, 'product');
  await waitForText(t('wizard.samePerson.title'));
  await captureScreen('same-person');
  await tapControl(t('wizard.samePerson.no'));

  await waitForText(t('wizard.addLine'));
  await captureScreen('product-blank');
  await typeText(t('wizard.description'), 'Bó 15 hướng dương mix baby');
  await captureScreen('described-flowers');
  await typeText(t('wizard.description'), '');
  await typeText(t('wizard.quantity'), '0');
  await typeText(t('wizard.unitPrice'), '500');
  await showNextStep(context, 'delivery');
  await waitForText(t('validation.required'));
  await captureScreen('product-errors');
  await typeText(t('wizard.description'), LONG_NAME);
  await typeText(t('wizard.quantity'), '1');
  await typeText(t('wizard.unitPrice'), '1250000000');

  await showNextStep(context, 'delivery');
  await tapControl(t('common.tomorrow'));
  await tapControl('08:00');
  await tapControl(t('common.today'));
  await waitForText(t('wizard.pastTime'));
  await captureScreen('delivery-past-time');

  await showNextStep(context, 'payment');
  await page.evaluate(() =>
    Object.assign(window.posybook.services.sqlDriver, { isWriteFailing: true }),
  );
  await typeText(t('wizard.note'), 'Zalo');
  await tapControl(t('wizard.saveOrder'));
  await waitForText(t('common.saveFailed'));
  await context.scrollToText(t('wizard.draft.storeFailed'));
  await captureScreen('save-failed');
}

async function captureFromChat(context: SceneContext): Promise<void> {
  const { t, page, captureScreen, tapControl, waitForText } = context;
  await tapControl(t('common.newOrder'));
  await tapControl(t('chat.scan'));
  await waitForText(t('chat.found'));
  await captureScreen('chat-chips');
  await tapControl(t('chat.useAll'));
  await waitForText(t('wizard.savedCustomer'));
  await captureScreen('chat-used');

  await showNextStep(context, 'product');
  await page.getByRole('checkbox').first().click();
  await tapControl(t('photos.title.sample'));
  await tapControl(t('photos.takePhoto'));
  await waitForText(t('chat.seenInPhoto'));
  await captureScreen('sample-photo');
  await tapControl(t('wizard.addLine'));
  await context.scrollToText(t('wizard.lineTitle', { number: 2 }));
  await captureScreen('second-product');
}

async function showUnidentifiedPhoto(context: SceneContext): Promise<void> {
  const { t, page, captureScreen, tapControl, waitForText } = context;
  await page.evaluate(() =>
    Object.assign(window.posybook.services.flowerRecognizer, { isAndroid: true }),
  );
  await tapControl(t('common.newOrder'));
  await tapControl(t('wizard.steps.product'));
  await tapControl(t('photos.title.sample'));
  await tapControl(t('photos.takePhoto'));
  await waitForText(t('chat.commonFlowers'));
  await captureScreen('sample-unidentified');
}

export const scenes: Scene[] = [
  { shop: 'normalDay', run: captureFromChat },
  { shop: 'emptyShop', run: showUnidentifiedPhoto },
  { shop: 'normalDay', run: takeReturningCustomerOrder },
  { shop: 'peakDay', run: showRefusals },
];
