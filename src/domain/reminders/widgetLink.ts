import type { NavigationTarget } from '../notification';

const ORDER_LINK_PREFIX = 'posybook://order/';

export const HOME_LINK = 'posybook://home';

export function createOrderLink(orderId: string): string {
  return `${ORDER_LINK_PREFIX}${orderId}`;
}

/** Returns null for a link that no widget or live activity opens. */
export function parseWidgetLink(url: string): NavigationTarget | null {
  if (url === HOME_LINK) return { type: 'home' };
  const orderId = url.startsWith(ORDER_LINK_PREFIX) ? url.slice(ORDER_LINK_PREFIX.length) : '';
  return orderId === '' ? null : { type: 'order', orderId };
}
