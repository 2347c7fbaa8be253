import { getSettingTopic, readSetting } from '../db/deviceSettings';
import {
  countUnreadNotifications,
  markNotificationsRead,
  queryStaffNotifications,
} from '../db/staffNotifications';
import { STAFF_SESSION_SETTING } from '../domain/staffSession';
import {
  closeAccount,
  requestSignInCode,
  signOut,
  startOwnerSession,
  startStaffSession,
  verifySignInCode,
} from '../sync/staff/account';
import { databaseApi, defineMutation, defineQuery, defineServiceMutation, serviceApi } from './api';

export const staffSessionApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getStaffSession: defineQuery(build, (reader) => readSetting(reader, STAFF_SESSION_SETTING), [
      getSettingTopic(STAFF_SESSION_SETTING),
    ]),
    getStaffNotifications: defineQuery(build, queryStaffNotifications, ['staff']),
    getUnreadNotificationCount: defineQuery(build, countUnreadNotifications, ['staff']),
    markNotificationsRead: defineMutation(build, markNotificationsRead),
    // The sync's workers end their backoff at any commit on this topic.
    retryStaffSync: defineMutation(build, async (transaction) => transaction.markChanged('staff')),
  }),
});

export const {
  useGetStaffSessionQuery,
  useGetStaffNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useRetryStaffSyncMutation,
} = staffSessionApi;

export const {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useStartOwnerSessionMutation,
  useStartStaffSessionMutation,
  useSignOutMutation,
  useCloseAccountMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: defineServiceMutation(build, requestSignInCode),
    verifySignInCode: defineServiceMutation(build, verifySignInCode),
    startOwnerSession: defineServiceMutation(build, startOwnerSession),
    startStaffSession: defineServiceMutation(build, startStaffSession),
    signOut: defineServiceMutation(build, signOut),
    closeAccount: defineServiceMutation(build, closeAccount),
  }),
});
