import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../components/Chip';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { OPEN_STATUSES } from '../../domain/status';
import type { OrderSelection } from '../../hooks/useOrderSelection';

export function SelectionHeader({ selection }: { selection: OrderSelection }): ReactNode {
  const { t } = useTranslation();
  const { selectableOrders, selectedOrders, selectedIds, selectOrders } = selection;
  const isAllSelected = selectedOrders.length === selectableOrders.length;
  return (
    <StackHeader
      title={t('peakDay.selected', { count: selectedOrders.length })}
      backIcon="close"
      onBack={selection.endSelection}
      actions={
        <TextButton
          label={t(isAllSelected ? 'peakDay.selectNone' : 'peakDay.selectAll')}
          className="px-2"
          onPress={() => selectOrders(isAllSelected ? [] : selectableOrders)}
        />
      }
    >
      <ChipScroller>
        {OPEN_STATUSES.map((status) => {
          const orders = selectableOrders.filter((order) => order.status === status);
          if (orders.length === 0) return null;
          const isSelected = orders.every((order) => selectedIds?.has(order.id));
          const otherOrders = selectedOrders.filter((order) => order.status !== status);
          return (
            <Chip
              key={status}
              label={`${t(`status.name.${status}`)} · ${orders.length}`}
              isSelected={isSelected}
              onPress={() => selectOrders(isSelected ? otherOrders : [...otherOrders, ...orders])}
            />
          );
        })}
      </ChipScroller>
    </StackHeader>
  );
}
