import { getSettingTopic } from '../db/deviceSettings';
import { querySyncStatus } from '../db/syncStatus';
import { RECORD_TYPES } from '../db/tables';
import { SYNC_REPORT_SETTING } from '../domain/cloudSync';
import {
  combineWithCloudShop,
  disableSync,
  discoverShop,
  enableSync,
  removeCloudCopy,
  type DiscoveredShop,
} from '../sync/icloud/membership';
import { runSync } from '../sync/icloud/runSync';
import {
  databaseApi,
  defineQuery,
  defineServiceMutation,
  defineServiceQuery,
  serviceApi,
} from './api';

export const { useGetSyncStatusQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncStatus: defineQuery(build, querySyncStatus, [
      ...RECORD_TYPES,
      getSettingTopic(SYNC_REPORT_SETTING),
    ]),
  }),
});

export const {
  useDiscoverCloudShopQuery,
  useLazyDiscoverCloudShopQuery,
  useEnableSyncMutation,
  useDisableSyncMutation,
  useRunSyncMutation,
  useCombineWithCloudShopMutation,
  useRemoveCloudCopyMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    discoverCloudShop: defineServiceQuery(build, discoverShop),
    enableSync: defineServiceMutation<void, DiscoveredShop | null>(build, enableSync),
    disableSync: defineServiceMutation(build, disableSync),
    runSync: defineServiceMutation(build, runSync),
    combineWithCloudShop: defineServiceMutation(build, combineWithCloudShop),
    removeCloudCopy: defineServiceMutation(build, removeCloudCopy),
  }),
});
