import type { EditableValues, FieldEdit } from '../activity';
import { pickChangedFields } from '../merge';
import { computeTotal, describeFlowers, describeLines } from '../order';
import type { OrderDraft } from './draft';
import type { OrderFormFields } from './orderInput';

interface EditableOrder extends OrderFormFields {
  customerName: string;
}

/** Returns the activity log's entries for the values that differ between two states of an order. */
export function listFieldEdits(before: EditableOrder, after: EditableOrder): FieldEdit[] {
  const oldValues = getEditableValues(before);
  const newValues = getEditableValues(after);
  return (Object.keys(oldValues) as (keyof EditableValues)[])
    .filter((field) => oldValues[field] !== newValues[field])
    .map(
      (field) => ({ field, oldValue: oldValues[field], newValue: newValues[field] }) as FieldEdit,
    );
}

function getEditableValues(order: EditableOrder): EditableValues {
  const { lines } = order.pricing;
  return {
    customerName: order.customerName,
    products: describeLines(lines),
    flowers: describeFlowers(lines),
    fulfilment: order.fulfilment,
    dueAt: order.dueAt,
    recipientName: order.recipientName,
    recipientPhone: order.recipientPhone,
    address: order.address,
    cardMessage: order.cardMessage,
    total: computeTotal(order.pricing),
    depositAmount: order.depositAmount,
    isCollectedOnDelivery: order.isCollectedOnDelivery,
    note: order.note,
  };
}

/** Moving between steps is not an edit. */
export function isDraftEdited(original: OrderDraft, draft: OrderDraft): boolean {
  return Object.keys(pickChangedFields(original, draft)).some((field) => field !== 'step');
}
