import type { OrderStatus } from '../domain/status';
import type { ColorName } from './colors';

export const STATUS_COLORS: Record<OrderStatus, { background: ColorName; text: ColorName }> = {
  new: { background: 'accent-soft', text: 'accent-strong' },
  in_progress: { background: 'warning-soft', text: 'warning' },
  awaiting_approval: { background: 'approval-soft', text: 'approval' },
  delivering: { background: 'transit-soft', text: 'transit' },
  delivered: { background: 'paid-soft', text: 'paid-strong' },
  cancelled: { background: 'fill', text: 'ink-soft' },
};
