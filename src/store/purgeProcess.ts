import { purgeDeletedOrders } from '../db/purge';
import type { Unsubscribe } from '../services/device';
import type { AppContext } from './appContext';

/** Purges expired orders at launch and on each return to the foreground. */
export function startOrderPurge({ database, services }: AppContext): Unsubscribe {
  function purgeOrders(): void {
    // A failure rolls back, and the next foreground tries again.
    database
      .write((transaction) => purgeDeletedOrders(transaction, services.photoStorage))
      .catch(() => undefined);
  }
  purgeOrders();
  return services.appStateMonitor.subscribe((state) => {
    if (state === 'active') purgeOrders();
  });
}
