import type { LocalChange } from '../../../src/domain/records';
import type { Scene, SceneContext } from '../scene';

/** Gives one of tomorrow's orders more roses, and leaves another without flowers. */
async function editOrders({ page, findId }: SceneContext): Promise<void> {
  const tomorrow = Date.parse('2027-10-19T00:00:00+07:00');
  const flowerLists = [[{ name: 'red rose', stems: 99 }], []];
  for (const [index, flowers] of flowerLists.entries()) {
    const id = await findId(
      `orders WHERE status = 'new' AND due_at >= ${tomorrow} ORDER BY due_at, id LIMIT 1 OFFSET ${index}`,
    );
    const lines = [{ description: 'Bó hoa sinh nhật', qty: 1, unitPrice: 2_000_000, flowers }];
    const change: LocalChange = {
      type: 'order',
      id,
      fields: { pricing: { lines, deliveryFee: 0, adjustmentAmount: 0 } },
    };
    await page.evaluate((changes) => window.posybook.writeChanges(changes), [change]);
  }
}

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run(context) {
      const { t, page, captureScreen, openScreen, scrollToText, tapControl, waitForText } = context;
      await openScreen('Tabs', { screen: 'Shopping' });
      await tapControl(t('shopping.window.tomorrow'));
      await waitForText(t('shopping.toBuy'));
      await captureScreen('tomorrow');

      for (let tickCount = 0; tickCount < 3; tickCount += 1) {
        await page.getByRole('checkbox', { checked: false }).first().click();
        // Longer than the double-tap interval.
        await page.waitForTimeout(600);
      }
      await editOrders(context);
      await waitForText(t('shopping.flowerlessNotice', { count: 1 }));
      await captureScreen('shortfall');
      await scrollToText(new RegExp(`^${t('shopping.bought')}$`));
      await captureScreen('bought');

      await tapControl(t('shopping.showOrders', { name: '' }));
      await page.getByRole('dialog').getByText(/^#\d+/).first().waitFor();
      await captureScreen('orders');
    },
  },
  {
    shop: 'emptyShop',
    async run({ t, page, captureScreen, openScreen, tapControl, waitForText }) {
      await openScreen('Tabs', { screen: 'Shopping' });
      await waitForText(t('shopping.emptyTitle.today'));
      await captureScreen('empty');

      await page.evaluate(() =>
        Object.assign(window.posybook.services.sqlDriver, { isReadFailing: true }),
      );
      await tapControl(t('shopping.window.week'));
      await waitForText(t('common.loadFailedTitle'));
      await captureScreen('error');
    },
  },
];
