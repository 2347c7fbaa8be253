import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { getNextStatus } from '../../domain/status';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderSelection } from '../../hooks/useOrderSelection';
import { useShop } from '../../hooks/useShop';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useLazyGetDeliveryStopsQuery } from '../../store/planning';
import { useAssignOrders } from '../staff/useAssignOrders';
import { createDeliveryRunText } from './createDeliveryRunText';

/** The bottom bar of selection mode. */
export function SelectionActions({ selection }: { selection: OrderSelection }): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const formatters = useFormatters();
  const shop = useShop();
  const toast = useToast();
  const { advanceOrders } = useStatusActions();
  const [getDeliveryStops] = useLazyGetDeliveryStopsQuery();
  const assignOrders = useAssignOrders();
  const { selectedOrders } = selection;
  const isEmpty = selectedOrders.length === 0;

  // The selection stays, since the next step is usually to start these deliveries.
  async function shareDeliveryRun(): Promise<void> {
    const stops = await getDeliveryStops(selectedOrders.map((order) => order.id)).unwrap();
    if (stops.length === 0) return toast.showMessage(t('peakDay.run.onlyPickups'));
    await fileSharer.shareText(createDeliveryRunText(stops, shop.name, t, formatters));
  }

  async function advanceSelection(): Promise<void> {
    if (await advanceOrders(selectedOrders)) selection.endSelection();
  }

  async function assignSelection(): Promise<void> {
    if (await assignOrders(selectedOrders.map((order) => order.id))) selection.endSelection();
  }

  /** Names the target status when all selected orders share it. */
  function describeAdvance(): string {
    const count = selectedOrders.length;
    const [status, ...otherStatuses] = new Set(
      selectedOrders.map((order) =>
        formatters.formatStatus(getNextStatus(order.status) ?? order.status, order.fulfilment),
      ),
    );
    if (!status) return t('peakDay.chooseOrders');
    return otherStatuses.length === 0
      ? t('peakDay.advanceTo', { count, status })
      : t('peakDay.advance', { count });
  }

  return (
    <View className="flex-1">
      <View className="-mt-2.5 flex-row justify-around gap-3">
        <TextButton
          label={t('staff.assign.action')}
          icon="person-add-outline"
          className="shrink"
          isDisabled={isEmpty}
          onPress={assignSelection}
        />
        <TextButton
          label={t('peakDay.run.share')}
          icon="bicycle-outline"
          className="shrink"
          isDisabled={isEmpty}
          onPress={() => toast.runOrShowError(shareDeliveryRun, t('common.shareFailed'))}
        />
      </View>
      <Button
        label={describeAdvance()}
        variant="dark"
        isDisabled={isEmpty}
        onPress={advanceSelection}
      />
    </View>
  );
}
