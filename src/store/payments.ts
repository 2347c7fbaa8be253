import { cancelOrder } from '../db/orderLifecycle';
import { recordPayment } from '../db/payments';
import { databaseApi, defineMutation } from './api';

export const { useRecordPaymentMutation, useCancelOrderMutation } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    recordPayment: defineMutation(build, recordPayment),
    cancelOrder: defineMutation(build, cancelOrder),
  }),
});
