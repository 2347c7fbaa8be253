import { queryDayCounts, queryDayOrders, queryUpcomingOrders } from '../db/calendar';
import { queryDeletedOrders } from '../db/deletedOrders';
import { queryDeliveryStops } from '../db/deliveryRun';
import { searchOrders } from '../db/orderSearch';
import type { DeletedOrder, OrderSummary } from '../domain/order';
import type { OrderSearch } from '../domain/orderSearch';
import { databaseApi, definePagedQuery, defineQuery } from './api';
import { ORDER_SUMMARY_TOPICS } from './orders';

export const {
  useGetDayCountsQuery,
  useGetDayOrdersQuery,
  useGetUpcomingOrdersInfiniteQuery,
  useSearchOrdersInfiniteQuery,
  useGetDeletedOrdersInfiniteQuery,
  useLazyGetDeliveryStopsQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getDayCounts: defineQuery(build, queryDayCounts, ['order']),
    getDayOrders: defineQuery(build, queryDayOrders, ORDER_SUMMARY_TOPICS),
    getUpcomingOrders: definePagedQuery<OrderSummary, { start: number }>(
      build,
      queryUpcomingOrders,
      ORDER_SUMMARY_TOPICS,
    ),
    searchOrders: definePagedQuery<OrderSummary, OrderSearch>(
      build,
      searchOrders,
      ORDER_SUMMARY_TOPICS,
    ),
    getDeletedOrders: definePagedQuery<DeletedOrder, object>(
      build,
      queryDeletedOrders,
      ORDER_SUMMARY_TOPICS,
    ),
    // Read afresh on each request, so it names no topic.
    getDeliveryStops: defineQuery(build, queryDeliveryStops, []),
  }),
});
