import jsQR from 'jsqr';
import { parse } from 'promptparse';
import sharp from 'sharp';

import {
  BANK_ACCOUNT,
  buildCustomer,
  buildOrder,
  buildPayment,
  buildShop,
} from '../helpers/records';
import { openTestPreview } from './helpers/openTestPreview';

/** Shares an invoice with 200,000 paid and returns its PNG. Each line costs 500,000. */
async function captureInvoice(lineCount) {
  const { page, openScreen, tapControl, waitForText, t } = await openTestPreview({
    shop: 'freshInstall',
  });
  const line = { description: 'Bó hồng đỏ', qty: 1, unitPrice: 500_000, flowers: [] };
  const pricing = { lines: Array(lineCount).fill(line), deliveryFee: 0, adjustmentAmount: 0 };
  const changes = [buildShop(), buildCustomer(), buildOrder({ pricing }), buildPayment()];
  await page.evaluate((records) => window.posybook.writeChanges(records), changes);
  await waitForText(t('today.toDeliver'));
  await openScreen('Invoice', { orderId: 'order-1' });
  await tapControl(t('invoice.share'));
  const uri = await page.waitForFunction(
    () => window.posybook.services.fileSharer.sharedFiles[0]?.uri,
  );
  return Buffer.from((await uri.jsonValue()).split(',')[1], 'base64');
}

async function decodeTransfer(image) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = parse(jsQR(new Uint8ClampedArray(data), info.width, info.height).data, true);
  return {
    accountNo: parse(code.getTagValue('38', '01'), false, false).getTagValue('01'),
    amount: code.getTagValue('54'),
  };
}

test('the QR in the shared PNG holds the account and the amount due', async () => {
  expect(await decodeTransfer(await captureInvoice(1))).toEqual({
    accountNo: BANK_ACCOUNT.accountNo,
    amount: '300000',
  });
});

test('the QR survives a chat app’s scaling to 600 px and JPEG compression', async () => {
  const jpeg = await sharp(await captureInvoice(1))
    .resize({ width: 600 })
    .jpeg({ quality: 50 })
    .toBuffer();
  expect(await decodeTransfer(jpeg)).toEqual({
    accountNo: BANK_ACCOUNT.accountNo,
    amount: '300000',
  });
});

test('a 30-line invoice is captured down to the QR below its last line', async () => {
  expect((await decodeTransfer(await captureInvoice(30))).amount).toBe('14800000');
});
