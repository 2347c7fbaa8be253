import { queryDebts, queryStatement, settleDebts } from '../db/debts';
import { cancelOrder } from '../db/orderLifecycle';
import {
  cancelAndRefundOrder,
  logInvoicesSent,
  recordPayment,
  recordRefund,
  voidPayment,
} from '../db/payments';
import { queryUnpaidTotals } from '../db/today';
import type { Debt } from '../domain/debts';
import { databaseApi, defineMutation, definePagedQuery, defineQuery } from './api';

export const {
  useGetDebtsInfiniteQuery,
  useGetUnpaidTotalsQuery,
  useGetStatementQuery,
  useRecordPaymentMutation,
  useRecordRefundMutation,
  useVoidPaymentMutation,
  useSettleDebtsMutation,
  useCancelOrderMutation,
  useCancelAndRefundOrderMutation,
  useLogInvoicesSentMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getDebts: definePagedQuery<Debt, object>(build, queryDebts, ['order', 'customer']),
    getUnpaidTotals: defineQuery(build, queryUnpaidTotals, ['order']),
    getStatement: defineQuery(build, queryStatement, ['order', 'customer']),
    recordPayment: defineMutation(build, recordPayment),
    recordRefund: defineMutation(build, recordRefund),
    voidPayment: defineMutation(build, voidPayment),
    settleDebts: defineMutation(build, settleDebts),
    cancelOrder: defineMutation(build, cancelOrder),
    cancelAndRefundOrder: defineMutation(build, cancelAndRefundOrder),
    logInvoicesSent: defineMutation(build, logInvoicesSent),
  }),
});
