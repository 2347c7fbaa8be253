import { readSetting, writeSetting } from '../../db/deviceSettings';
import { queryHasOrders } from '../../db/shop';
import { HAS_ASKED_FOR_NOTIFICATIONS_SETTING } from '../../domain/reminders/reminder';
import type { Unsubscribe } from '../../services/device';
import { defineServiceMutation, defineServiceQuery, serviceApi } from '../api';
import type { AppContext } from '../appContext';
import type { AppStore } from '../createStore';

const permissionApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: defineServiceQuery(build, ({ services }) =>
      services.notificationScheduler.getPermission(),
    ),
    requestNotificationPermission: defineServiceMutation(build, requestPermission),
  }),
});

export const { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } =
  permissionApi;

/** Shows the system prompt once, when an order is saved, and notices changes made in Settings. */
export function startPermissionUpdates(context: AppContext, store: AppStore): Unsubscribe {
  const { database, services } = context;
  let isPrompting = false;

  function refreshPermission(): void {
    const options = { forceRefetch: true, subscribe: false };
    void store.dispatch(
      permissionApi.endpoints.getNotificationPermission.initiate(undefined, options),
    );
  }

  async function promptOnce(): Promise<void> {
    if ((await services.notificationScheduler.getPermission()) !== 'requestable') return;
    const isPromptDue = await database.read(
      async (reader) =>
        !(await readSetting(reader, HAS_ASKED_FOR_NOTIFICATIONS_SETTING)) && queryHasOrders(reader),
    );
    if (!isPromptDue) return;
    await requestPermission(context);
    refreshPermission();
  }

  const stopOrderUpdates = database.subscribe((topics) => {
    if (!topics.has('order') || isPrompting || services.appStateMonitor.getState() !== 'active')
      return;
    isPrompting = true;
    // After a failure the banner on Today offers the prompt.
    promptOnce()
      .catch(() => undefined)
      .finally(() => (isPrompting = false));
  });
  const stopAppStateUpdates = services.appStateMonitor.subscribe((state) => {
    if (state === 'active') refreshPermission();
  });
  return () => {
    stopOrderUpdates();
    stopAppStateUpdates();
  };
}

async function requestPermission({ database, services }: AppContext): Promise<void> {
  await services.notificationScheduler.requestPermission();
  await database.write((transaction) =>
    writeSetting(transaction, HAS_ASKED_FOR_NOTIFICATIONS_SETTING, true),
  );
}
