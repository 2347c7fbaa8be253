import type { OrderDetails } from './orderDetails';

export function extractOrderDetails(_lines: string[], _now: Date, _currency = 'VND'): OrderDetails {
  return { phones: [], names: [] };
}
