import { getSettingTopic } from '../db/deviceSettings';
import { JOB_LIST_SETTING } from '../db/staffState';
import {
  queryJobBoard,
  queryOutboxSummary,
  queueInvoiceSent,
  queuePhoto,
  queueStatusChange,
} from '../sync/staff/jobBoard';
import { dismissRejection } from '../sync/staff/sendOutbox';
import { databaseApi, defineMutation, defineQuery, defineServiceMutation, serviceApi } from './api';

export const {
  useGetJobBoardQuery,
  useGetOutboxSummaryQuery,
  useQueueStatusChangeMutation,
  useQueuePhotoMutation,
  useQueueInvoiceSentMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getJobBoard: defineQuery(build, queryJobBoard, [getSettingTopic(JOB_LIST_SETTING), 'staff']),
    getOutboxSummary: defineQuery(build, queryOutboxSummary, ['staff']),
    queueStatusChange: defineMutation(build, queueStatusChange),
    queuePhoto: defineMutation(build, queuePhoto),
    queueInvoiceSent: defineMutation(build, queueInvoiceSent),
  }),
});

export const { useDismissRejectionMutation } = serviceApi.injectEndpoints({
  endpoints: (build) => ({ dismissRejection: defineServiceMutation(build, dismissRejection) }),
});
