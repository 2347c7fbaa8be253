import type { Services } from './services';

/** On Android, sharing text and printing settle before their activity has covered the app. */
const MIN_OPEN_DURATION_MS = 1000;

/**
 * Returns `services` with every call that opens system UI reported to `systemUiMonitor`, so app lock
 * does not take that UI for the owner leaving the app. List each new such call here.
 */
export function trackSystemUi(services: Services): Services {
  const {
    billing,
    documentStorage,
    fileSharer,
    imagePicker,
    notificationScheduler,
    printer,
    systemUiMonitor,
  } = services;

  function trackCalls<Args extends unknown[], Result>(
    open: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) => {
      void systemUiMonitor.track(
        () => new Promise((resolve) => setTimeout(resolve, MIN_OPEN_DURATION_MS)),
      );
      return systemUiMonitor.track(() => open(...args));
    };
  }

  return {
    ...services,
    billing: {
      ...billing,
      purchase: trackCalls(billing.purchase),
      restore: trackCalls(billing.restore),
      openSubscriptionManagement: trackCalls(billing.openSubscriptionManagement),
    },
    documentStorage: { ...documentStorage, pickDocument: trackCalls(documentStorage.pickDocument) },
    fileSharer: {
      shareFile: trackCalls(fileSharer.shareFile),
      shareText: trackCalls(fileSharer.shareText),
    },
    imagePicker: { ...imagePicker, pickImage: trackCalls(imagePicker.pickImage) },
    notificationScheduler: {
      ...notificationScheduler,
      requestPermission: trackCalls(notificationScheduler.requestPermission),
    },
    printer: { printHtml: trackCalls(printer.printHtml) },
  };
}
