import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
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

  return (
    <>
      <View className="-mr-1 justify-center">
        <IconButton
          icon="person-add-outline"
          variant="filled"
          label={t('staff.assign.action')}
          isDisabled={isEmpty}
          onPress={assignSelection}
        />
      </View>
      <Button
        label={t('peakDay.run.share')}
        variant="secondary"
        className="flex-1"
        isDisabled={isEmpty}
        onPress={() => toast.runOrShowError(shareDeliveryRun, t('common.shareFailed'))}
      />
      <Button
        label={t('peakDay.advance', { count: selectedOrders.length })}
        variant="dark"
        className="flex-1"
        isDisabled={isEmpty}
        onPress={advanceSelection}
      />
    </>
  );
}
