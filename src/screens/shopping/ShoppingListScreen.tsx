import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import {
  getShoppingRange,
  SHOPPING_WINDOWS,
  type ShoppingList,
  type ShoppingRow,
  type ShoppingWindow,
} from '../../domain/shopping';
import { useFormatters } from '../../hooks/useFormatters';
import { useSkipWhenHidden } from '../../hooks/useSkipWhenHidden';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useTodayStart } from '../../store/hooks';
import { useGetShoppingListQuery } from '../../store/shopping';
import { OrdersSheet, type OrderGroup } from './OrdersSheet';
import { ShoppingRows } from './ShoppingRows';
import { createShareText, formatDayRange, formatRowTitle, formatStems } from './shoppingText';

export function ShoppingListScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [shoppingWindow, setShoppingWindow] = useState<ShoppingWindow>('today');
  const range = getShoppingRange(shoppingWindow, useTodayStart());
  const query = useGetShoppingListQuery(range, useSkipWhenHidden());
  const list = query.isError ? undefined : query.data;
  const subtitle = [formatDayRange(range, formatters)];
  if (list) subtitle.push(t('common.orderCount', { count: list.orderCount }));

  return (
    <Screen
      header={
        <TabHeader
          title={t('shopping.title')}
          subtitle={subtitle.join(' · ')}
          actions={list && list.rows.length > 0 && <ShareButton list={list} />}
        >
          <SegmentedControl
            options={SHOPPING_WINDOWS.map((value) => ({
              value,
              label: t(`shopping.window.${value}`),
            }))}
            value={shoppingWindow}
            onChange={setShoppingWindow}
          />
        </TabHeader>
      }
    >
      <QueryBoundary query={query} isPadded={false}>
        {(loadedList) => <ListContent list={loadedList} shoppingWindow={shoppingWindow} />}
      </QueryBoundary>
    </Screen>
  );
}

function ShareButton({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { fileSharer } = useServices();
  const toast = useToast();

  function shareList(): void {
    const text = createShareText(list, t, formatters);
    void toast.runOrShowError(() => fileSharer.shareText(text), t('common.shareFailed'));
  }

  return (
    <IconButton
      icon="share-outline"
      variant="outlined"
      label={t('shopping.share')}
      onPress={shareList}
    />
  );
}

interface ListContentProps {
  list: ShoppingList;
  shoppingWindow: ShoppingWindow;
}

function ListContent({ list, shoppingWindow }: ListContentProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation();
  // The group outlives the sheet's visibility, so its content stays during the closing animation.
  const [group, setGroup] = useState<OrderGroup>({ title: '', orderIds: [] });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { flowerlessOrderIds } = list;

  function showOrders(newGroup: OrderGroup): void {
    setGroup(newGroup);
    setIsSheetVisible(true);
  }

  function showRowOrders(row: ShoppingRow): void {
    showOrders({
      title: `${formatRowTitle(row, language)} · ${formatStems(row.stems, t, language)}`,
      orderIds: Object.keys(row.stemsByOrderId),
      stemsByOrderId: row.stemsByOrderId,
    });
  }

  return (
    <>
      {flowerlessOrderIds.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t('shopping.flowerlessNotice', { count: flowerlessOrderIds.length })}
          action={{
            label: t('shopping.flowerlessAction'),
            onPress: () =>
              showOrders({ title: t('shopping.flowerlessTitle'), orderIds: flowerlessOrderIds }),
          }}
        />
      )}
      {list.rows.length > 0 ? (
        <ShoppingRows rows={list.rows} onShowOrders={showRowOrders} />
      ) : (
        <EmptyState
          icon="basket-outline"
          title={t(`shopping.emptyTitle.${shoppingWindow}`)}
          message={t('shopping.emptyMessage')}
          action={{
            label: t('common.newOrder'),
            onPress: () => navigation.navigate('OrderWizard'),
          }}
        />
      )}
      <OrdersSheet
        group={group}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
