import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    shop: 'normalDay',
    async run({ t, page, captureScreen, findId, openScreen, tapControl, typeText, waitForText }) {
      await tapControl(t('tabs.calendar'));
      await captureScreen('calendar');
      await tapControl(t('calendar.upcoming'));
      await captureScreen('upcoming');

      await tapControl(t('search.title'));
      await typeText(t('search.placeholder'), 'thu ha');
      await captureScreen('search');
      await typeText(t('search.placeholder'), 'xyz');
      await waitForText(t('search.noMatchTitle'));
      await captureScreen('search-empty');

      const orderId = await findId(
        "orders WHERE card_message IS NOT NULL AND status = 'in_progress'",
      );
      await openScreen('Ticket', { orderId });
      await captureScreen('ticket');
      await tapControl(t('peakDay.ticket.card'));
      await captureScreen('card');

      await page.evaluate(
        (id) =>
          window.posybook.writeChanges([
            { type: 'order', id, fields: { deletedAt: window.posybook.services.clock.getTime() } },
          ]),
        orderId,
      );
      await openScreen('RecentlyDeleted');
      await captureScreen('deleted');
    },
  },
  {
    shop: 'peakDay',
    async run({ t, captureScreen, tapControl }) {
      await tapControl(t('peakDay.select'));
      await tapControl(`${t('status.name.awaiting_approval')} ·`);
      await captureScreen('selection');
      await tapControl(t('common.close'));
      await tapControl(t('tabs.calendar'));
      await captureScreen('calendar-peak');
    },
  },
  {
    shop: 'emptyShop',
    async run({ t, captureScreen, openScreen, tapControl }) {
      await tapControl(t('tabs.calendar'));
      await captureScreen('calendar-empty');
      await tapControl(t('calendar.upcoming'));
      await captureScreen('upcoming-empty');
      await openScreen('RecentlyDeleted');
      await captureScreen('deleted-empty');
    },
  },
];
