import { createShop, queryHasOrders, queryShop, updateShop } from '../db/shop';
import { databaseApi, defineMutation, defineQuery } from './api';

export const shopApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getShop: defineQuery(build, queryShop, ['shop']),
    getHasOrders: defineQuery(build, queryHasOrders, ['order']),
    createShop: defineMutation(build, createShop),
    updateShop: defineMutation(build, updateShop),
  }),
});

export const {
  useGetShopQuery,
  useGetHasOrdersQuery,
  useCreateShopMutation,
  useUpdateShopMutation,
} = shopApi;
