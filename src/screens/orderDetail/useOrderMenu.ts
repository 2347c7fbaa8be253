import { useTranslation } from 'react-i18next';

import { useDialog, type DialogOption } from '../../components/DialogProvider';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { getPreviousStatus, isOpenStatus } from '../../domain/status';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderActions } from './useOrderActions';

type MenuOption = DialogOption<() => void>;

/** Returns the function that opens the order's menu and runs the chosen action. */
export function useOrderMenu(
  { order, status }: OrderDetail,
  actions: OrderActions,
): () => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { formatStatus } = useFormatters();

  function listOptions(): MenuOption[] {
    const options: MenuOption[] = [
      { value: actions.repeatOrder, title: t('orderDetail.orderAgain'), icon: 'repeat' },
      {
        value: actions.openTicket,
        title: t('peakDay.ticket.title'),
        icon: 'print-outline',
        tone: 'warning',
      },
    ];
    const previousStatus = getPreviousStatus(status);
    if (previousStatus) {
      const title = t('orderDetail.stepBack', {
        status: formatStatus(previousStatus, order.fulfilment),
      });
      options.push({
        value: actions.stepOrderBack,
        title,
        icon: 'arrow-undo-outline',
        tone: 'neutral',
      });
    }
    if (isOpenStatus(status)) {
      const title = t('payments.cancelOrder');
      options.push({
        value: actions.cancelOrder,
        title,
        icon: 'close-circle-outline',
        tone: 'neutral',
      });
    }
    const title = t('orderDetail.deleteOrder');
    return [
      ...options,
      { value: actions.deleteOrder, title, icon: 'trash-outline', tone: 'danger' },
    ];
  }

  return async () => {
    const runAction = await dialog.askChoice({
      title: t('orderDetail.title', { number: formatOrderNumber(order) }),
      options: listOptions(),
    });
    runAction?.();
  };
}
