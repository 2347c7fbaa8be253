import { listDeliveryStops, type DeliveryStop } from '../domain/deliveryRun';
import type { OrderDetail } from '../domain/orderDetail';
import type { Reader } from './database';
import { queryOrderDetail } from './orderDetail';

export async function queryDeliveryStops(
  reader: Reader,
  orderIds: readonly string[],
): Promise<DeliveryStop[]> {
  const details: OrderDetail[] = [];
  for (const orderId of orderIds) {
    const detail = await queryOrderDetail(reader, orderId);
    if (detail) details.push(detail);
  }
  return listDeliveryStops(details);
}
