import type { Topic } from '../db/database';
import { queryOrderDetail } from '../db/orderDetail';
import {
  changeStatuses,
  deleteOrder,
  reopenOrder,
  restoreOrder,
  saveFeedback,
} from '../db/orderLifecycle';
import { queryToday } from '../db/today';
import { databaseApi, defineMutation, defineQuery } from './api';

/** The topics that an `OrderSummary` is read from. */
export const ORDER_SUMMARY_TOPICS: Topic[] = ['order', 'customer', 'photo'];

const ordersApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getToday: defineQuery(build, queryToday, ORDER_SUMMARY_TOPICS),
    getOrderDetail: defineQuery(build, queryOrderDetail, [
      ...ORDER_SUMMARY_TOPICS,
      'payment',
      'activityEvent',
    ]),
    changeStatuses: defineMutation(build, changeStatuses),
    reopenOrder: defineMutation(build, reopenOrder),
    deleteOrder: defineMutation(build, deleteOrder),
    restoreOrder: defineMutation(build, restoreOrder),
    saveFeedback: defineMutation(build, saveFeedback),
  }),
});

export const {
  useGetTodayQuery,
  useGetOrderDetailQuery,
  useChangeStatusesMutation,
  useReopenOrderMutation,
  useDeleteOrderMutation,
  useRestoreOrderMutation,
  useSaveFeedbackMutation,
} = ordersApi;
