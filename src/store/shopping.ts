import { queryShoppingList, queryShoppingOrders, setRowBought } from '../db/shopping';
import type { OrderSummary } from '../domain/order';
import { databaseApi, defineMutation, definePagedQuery, defineQuery } from './api';
import { ORDER_SUMMARY_TOPICS } from './orders';

export const {
  useGetShoppingListQuery,
  useGetShoppingOrdersInfiniteQuery,
  useSetRowBoughtMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getShoppingList: defineQuery(build, queryShoppingList, ['order', 'shoppingCheck']),
    getShoppingOrders: definePagedQuery<OrderSummary, { orderIds: string[] }>(
      build,
      queryShoppingOrders,
      ORDER_SUMMARY_TOPICS,
    ),
    setRowBought: defineMutation(build, setRowBought),
  }),
});
