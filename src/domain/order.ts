import type { OrderStatus, ProgressStatus } from './status';

export const FULFILMENTS = ['delivery', 'pickup'] as const;

export type Fulfilment = (typeof FULFILMENTS)[number];

interface FlowerItem {
  name: string;
  /** Stems in one unit of the line. */
  stems: number;
}

export interface OrderLine {
  description: string;
  qty: number;
  unitPrice: number;
  flowers: FlowerItem[];
}

/** One synced field, so a merge never yields a total that nobody entered. */
export interface Pricing {
  lines: OrderLine[];
  deliveryFee: number;
  /** Negative for a discount. */
  adjustmentAmount: number;
}

/** Amounts are integers in minor units. Times are epoch milliseconds. */
export interface Order {
  id: string;
  number: number;
  /** The issuing device's letter when several devices sync, otherwise empty. */
  numberSuffix: string;
  customerId: string;
  status: ProgressStatus;
  fulfilment: Fulfilment;
  dueAt: number;
  recipientName: string | null;
  recipientPhone: string | null;
  address: string | null;
  cardMessage: string | null;
  note: string | null;
  pricing: Pricing;
  /** The agreed deposit. The part received is a Payment. */
  depositAmount: number;
  isCollectedOnDelivery: boolean;
  assigneeId: string | null;
  rating: number | null;
  feedback: string | null;
  createdAt: number;
  deliveredAt: number | null;
  cancelledAt: number | null;
  deletedAt: number | null;
}

/** One row of an order list. Every property is a primitive, so rows compare shallowly. */
export interface OrderSummary {
  id: string;
  displayNumber: string;
  customerId: string;
  customerName: string;
  status: OrderStatus;
  fulfilment: Fulfilment;
  dueAt: number;
  address: string | null;
  description: string;
  firstFlowerName: string | null;
  photoId: string | null;
  total: number;
  dueAmount: number;
}

export function formatOrderNumber(order: Pick<Order, 'number' | 'numberSuffix'>): string {
  return `${order.number}${order.numberSuffix}`;
}

export function computeLinesTotal(lines: readonly Pick<OrderLine, 'qty' | 'unitPrice'>[]): number {
  return lines.reduce((sum, line) => sum + line.qty * line.unitPrice, 0);
}

export function computeTotal(pricing: Pricing): number {
  return computeLinesTotal(pricing.lines) + pricing.deliveryFee + pricing.adjustmentAmount;
}

/** Negative when overpaid. A cancelled order has nothing due. */
export function computeDueAmount(status: OrderStatus, total: number, paidAmount: number): number {
  return status === 'cancelled' ? 0 : total - paidAmount;
}

/** What a driver or staff member asks the recipient for. Flowers are often a gift, so it may be 0. */
export function computeAmountToCollect(
  order: Pick<Order, 'isCollectedOnDelivery'>,
  dueAmount: number,
): number {
  return order.isCollectedOnDelivery ? Math.max(0, dueAmount) : 0;
}

/** False when the order goes to its customer. */
export function hasRecipient(order: Pick<Order, 'recipientName' | 'recipientPhone'>): boolean {
  return order.recipientName !== null || order.recipientPhone !== null;
}

/** Joins lines as "12 × Hydrangea box, Sunflower basket". */
export function describeLines(lines: readonly Pick<OrderLine, 'qty' | 'description'>[]): string {
  return lines
    .map((line) => (line.qty === 1 ? line.description : `${line.qty} × ${line.description}`))
    .join(', ');
}

/** Joins the flowers of one unit of each line as "20 red rose, 5 lily". */
export function describeFlowers(lines: readonly Pick<OrderLine, 'flowers'>[]): string {
  return lines
    .flatMap((line) => line.flowers.map(({ name, stems }) => `${stems} ${name}`))
    .join(', ');
}

export function findFirstFlowerName(lines: readonly Pick<OrderLine, 'flowers'>[]): string | null {
  return lines.find((line) => line.flowers.length > 0)?.flowers[0]?.name ?? null;
}

export interface DeletedOrder {
  order: OrderSummary;
  deletedAt: number;
}
