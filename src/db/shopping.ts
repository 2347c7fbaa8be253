import type { TimeRange } from '../domain/dates';
import type { OrderSummary } from '../domain/order';
import type { LocalChange } from '../domain/records';
import {
  buildShoppingRows,
  type BoughtStems,
  type LineGroup,
  type ShoppingList,
  type ShoppingRow,
} from '../domain/shopping';
import { applyChanges } from './applyChanges';
import type { Reader, Transaction } from './database';
import { queryOrderSummaries } from './orderSummaries';
import { IS_ACTIVE_ORDER, IS_OPEN_ORDER, JSON_LIST, queryOneRow } from './sql';

const IS_DUE_IN_RANGE = 'due_at >= ? AND due_at < ?';
const NEEDS_FLOWERS = `status IN ('new', 'in_progress')`;

interface OrderIdLists {
  orderCount: number;
  orderIdList: string;
  flowerlessIdList: string;
}

/** A peak week has thousands of flowers but few distinct products, so SQL groups the rows first. */
export async function queryShoppingList(reader: Reader, range: TimeRange): Promise<ShoppingList> {
  const { orderCount, orderIdList, flowerlessIdList } = await queryOneRow<OrderIdLists>(
    reader,
    `SELECT count(*) AS orderCount, json_group_array(id) AS orderIdList,
       json_group_array(id) FILTER (WHERE first_flower_name IS NULL) AS flowerlessIdList
     FROM orders INDEXED BY open_orders
     WHERE ${IS_OPEN_ORDER} AND ${NEEDS_FLOWERS} AND ${IS_DUE_IN_RANGE}`,
    [range.start, range.end],
  );
  const lineGroups = await queryLineGroups(reader, range);
  const boughtStems = await queryBoughtStems(reader, orderIdList);
  const flowerlessOrderIds: string[] = JSON.parse(flowerlessIdList);
  return {
    range,
    orderCount,
    rows: buildShoppingRows(lineGroups, boughtStems),
    flowerlessOrderIds: flowerlessOrderIds.sort(),
  };
}

async function queryLineGroups(reader: Reader, { start, end }: TimeRange): Promise<LineGroup[]> {
  // Few orders of the coming days are arranged yet, so excluding them is faster than a join.
  const rows = await reader.query<{ qty: number; flowers: string; orderIds: string }>(
    `SELECT qty, flowers, json_group_array(order_id) AS orderIds FROM order_lines
     WHERE ${IS_DUE_IN_RANGE} AND order_id NOT IN (
       SELECT id FROM orders WHERE ${IS_ACTIVE_ORDER} AND NOT ${NEEDS_FLOWERS} AND ${IS_DUE_IN_RANGE}
     )
     GROUP BY flowers, qty`,
    [start, end, start, end],
  );
  return rows.map((row) => ({
    qty: row.qty,
    flowers: JSON.parse(row.flowers),
    orderIds: JSON.parse(row.orderIds),
  }));
}

async function queryBoughtStems(reader: Reader, orderIdList: string): Promise<BoughtStems> {
  const rows = await reader.query<{ flowerKey: string; stemsByOrderId: string }>(
    `SELECT flower_key AS flowerKey, json_group_object(order_id, bought_stems) AS stemsByOrderId
     FROM json_each(?) CROSS JOIN shopping_checks ON order_id = value GROUP BY flower_key`,
    [orderIdList],
  );
  return Object.fromEntries(rows.map((row) => [row.flowerKey, JSON.parse(row.stemsByOrderId)]));
}

interface ShoppingOrdersQuery {
  orderIds: string[];
  limit: number;
  offset: number;
}

/** Returns a page of the orders behind a row or the notice, in time order. */
export function queryShoppingOrders(
  reader: Reader,
  { orderIds, limit, offset }: ShoppingOrdersQuery,
): Promise<OrderSummary[]> {
  return queryOrderSummaries(
    reader,
    `WHERE id IN ${JSON_LIST} ORDER BY due_at, number, id LIMIT ? OFFSET ?`,
    [JSON.stringify(orderIds), limit, offset],
  );
}

interface RowCheck {
  /** The row as the user saw it, so stems that were added since then stay to be bought. */
  row: Pick<ShoppingRow, 'flowerKey' | 'stemsByOrderId'>;
  isBought: boolean;
}

export async function setRowBought(
  transaction: Transaction,
  { row: { flowerKey, stemsByOrderId }, isBought }: RowCheck,
): Promise<void> {
  const changes = Object.entries(stemsByOrderId).map(([orderId, stems]): LocalChange => ({
    type: 'shoppingCheck',
    id: `${orderId}:${flowerKey}`,
    fields: { orderId, flowerKey, boughtStems: isBought ? stems : 0 },
  }));
  await applyChanges(transaction, changes);
}
