import { saveDraftAsOrder } from '../db/orderDraft';
import {
  countOtherOrdersDue,
  findCustomerSummary,
  queryPastProducts,
  queryPastRecipients,
  queryPhoneOwners,
  suggestCustomers,
} from '../db/orderSuggestions';
import { updateOrder } from '../db/orderWrites';
import { databaseApi, defineMutation, defineQuery } from './api';

export const {
  useSuggestCustomersQuery,
  useGetSelectedCustomerQuery,
  useLazyGetPhoneOwnersQuery,
  useGetPastProductsQuery,
  useGetPastRecipientsQuery,
  useCountOtherOrdersDueQuery,
  useSaveDraftAsOrderMutation,
  useUpdateOrderMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    suggestCustomers: defineQuery(build, suggestCustomers, ['customer', 'order', 'payment']),
    getSelectedCustomer: defineQuery(build, findCustomerSummary, ['customer', 'order', 'payment']),
    getPhoneOwners: defineQuery(build, queryPhoneOwners, []),
    getPastProducts: defineQuery(build, queryPastProducts, ['order']),
    getPastRecipients: defineQuery(build, queryPastRecipients, ['order']),
    countOtherOrdersDue: defineQuery(build, countOtherOrdersDue, ['order']),
    saveDraftAsOrder: defineMutation(build, saveDraftAsOrder),
    updateOrder: defineMutation(build, updateOrder),
  }),
});
