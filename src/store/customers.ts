import {
  countCustomers,
  deleteCustomer,
  mergeCustomers,
  queryCustomerDetail,
  queryCustomerOrders,
  updateCustomer,
} from '../db/customers';
import { searchCustomers } from '../db/customerSearch';
import type { CustomerSummary } from '../domain/customer';
import type { OrderSummary } from '../domain/order';
import { databaseApi, defineMutation, definePagedQuery, defineQuery } from './api';
import { ORDER_SUMMARY_TOPICS } from './orders';

export const {
  useCountCustomersQuery,
  useSearchCustomersInfiniteQuery,
  useGetCustomerDetailQuery,
  useGetCustomerOrdersInfiniteQuery,
  useUpdateCustomerMutation,
  useDeleteCustomerMutation,
  useMergeCustomersMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    countCustomers: defineQuery(build, countCustomers, ['customer']),
    searchCustomers: definePagedQuery<CustomerSummary, { prefixes: string[] }>(
      build,
      searchCustomers,
      ['customer', 'order'],
    ),
    getCustomerDetail: defineQuery(build, queryCustomerDetail, ['customer', 'order']),
    getCustomerOrders: definePagedQuery<OrderSummary, { customerId: string }>(
      build,
      queryCustomerOrders,
      ORDER_SUMMARY_TOPICS,
    ),
    updateCustomer: defineMutation(build, updateCustomer),
    deleteCustomer: defineMutation(build, deleteCustomer),
    mergeCustomers: defineMutation(build, mergeCustomers),
  }),
});
