import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { OrderSummary } from '../domain/order';
import { OrderThumbnail } from './OrderThumbnail';

/** An order's picture, customer and products for a plain row. `detail` follows its number. */
export function OrderRowContent({
  order,
  detail,
}: {
  order: OrderSummary;
  detail: string;
}): ReactNode {
  return (
    <>
      <OrderThumbnail photoId={order.photoId} firstFlowerName={order.firstFlowerName} size={56} />
      <View className="flex-1">
        <Text numberOfLines={1} className="text-base font-bold text-ink">
          {order.customerName}
        </Text>
        <Text numberOfLines={1} className="text-sm text-ink-soft">
          {order.description}
        </Text>
        <Text className="text-xs text-muted">
          #{order.displayNumber} · {detail}
        </Text>
      </View>
    </>
  );
}
