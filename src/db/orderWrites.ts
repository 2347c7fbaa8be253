import type { Customer } from '../domain/customer';
import { ORDER_NUMBER_SUFFIX_SETTING } from '../domain/deviceSetting';
import { pickChangedFields } from '../domain/merge';
import { formatOrderNumber } from '../domain/order';
import { listFieldEdits } from '../domain/orderDraft/edits';
import type { CustomerInput, OrderEdit, OrderInput } from '../domain/orderDraft/orderInput';
import type { FieldsOf, LocalChange } from '../domain/records';
import { createActivityChange } from './activity';
import { applyChanges } from './applyChanges';
import type { Reader, Transaction } from './database';
import { readSetting } from './deviceSettings';
import { createPaymentChanges, voidPayment } from './payments';
import { createPhotoChanges } from './photos';
import { findEntity, getEntity, queryEntities } from './records';
import { queryOneRow } from './sql';

interface ResolvedCustomer extends Pick<Customer, 'id' | 'name'> {
  changes: LocalChange[];
}

/** Returns the order's display number. An `input.orderId` that is stored already writes nothing. */
export async function createOrder(transaction: Transaction, input: OrderInput): Promise<string> {
  const { orderId } = input;
  const storedOrder = await findEntity(transaction, 'order', orderId);
  if (storedOrder) return formatOrderNumber(storedOrder);

  const customer = await resolveCustomer(transaction, input.customer);
  const fields: FieldsOf<'order'> = {
    ...input.fields,
    number: (await queryHighestOrderNumber(transaction)) + 1,
    numberSuffix: await readSetting(transaction, ORDER_NUMBER_SUFFIX_SETTING),
    customerId: customer.id,
    status: 'new',
    assigneeId: null,
    rating: null,
    feedback: null,
    createdAt: transaction.now,
    deliveredAt: null,
    cancelledAt: null,
    deletedAt: null,
  };
  await applyChanges(transaction, [
    ...customer.changes,
    { type: 'order', id: orderId, fields },
    createActivityChange(transaction, orderId, { action: 'created' }),
    ...createDepositChanges(transaction, input, transaction.now),
    ...createSamplePhotoChanges(transaction, input),
  ]);
  return formatOrderNumber(fields);
}

/** Writes only what the user changed, so concurrent changes to other fields survive. */
export async function updateOrder(transaction: Transaction, edit: OrderEdit): Promise<void> {
  const { original, edited } = edit;
  const order = await getEntity(transaction, 'order', edited.orderId);
  const storedCustomer = await findEntity(transaction, 'customer', order.customerId);
  const customerName = storedCustomer?.name ?? '';
  const isCustomerEdited =
    edited.customer.id !== original.customer.id || edited.customer.isPhoneChanged;
  const customer = isCustomerEdited
    ? await resolveCustomer(transaction, edited.customer, storedCustomer)
    : { id: order.customerId, name: customerName, changes: [] };

  const fields = pickChangedFields(order, {
    ...pickChangedFields(original.fields, edited.fields),
    customerId: customer.id,
  });
  const edits = listFieldEdits(
    { ...order, customerName },
    { ...order, ...fields, customerName: customer.name },
  );
  await applyChanges(transaction, [
    ...customer.changes,
    { type: 'order', id: order.id, fields },
    ...(edits.length > 0
      ? [createActivityChange(transaction, order.id, { action: 'edited', edits })]
      : []),
  ]);
  await correctDeposit(transaction, edit);
}

/** Counts purged orders too, so a number is never issued twice. */
async function queryHighestOrderNumber(reader: Reader): Promise<number> {
  const { highestNumber } = await queryOneRow<{ highestNumber: number }>(
    reader,
    `SELECT max(
       coalesce((SELECT max(number) FROM orders), 0),
       coalesce((SELECT max(number) FROM order_tombstones), 0)
     ) AS highestNumber`,
  );
  return highestNumber;
}

/** `currentCustomer` is the edited order's customer, whom a repeated submission has just created. */
async function resolveCustomer(
  transaction: Transaction,
  { id, name, phone, isPhoneChanged }: CustomerInput,
  currentCustomer: Customer | null = null,
): Promise<ResolvedCustomer> {
  if (id === null && currentCustomer?.name === name && currentCustomer.phone === phone) {
    return { id: currentCustomer.id, name, changes: [] };
  }
  const customer = id === null ? null : await findSurvivingCustomer(transaction, id);
  if (customer) {
    const changes: LocalChange[] = isPhoneChanged
      ? [{ type: 'customer', id: customer.id, fields: { phone } }]
      : [];
    return { id: customer.id, name: customer.name, changes };
  }

  const newId = transaction.createId();
  const fields: FieldsOf<'customer'> = {
    name,
    phone,
    note: null,
    createdAt: transaction.now,
    deletedAt: null,
    mergedIntoId: null,
  };
  return { id: newId, name, changes: [{ type: 'customer', id: newId, fields }] };
}

/** Follows merges, since a draft can outlive its customer. Returns null for a deleted customer. */
async function findSurvivingCustomer(reader: Reader, id: string): Promise<Customer | null> {
  const visitedIds = new Set<string>();
  let customer = await findEntity(reader, 'customer', id);
  while (customer?.mergedIntoId && !visitedIds.has(customer.id)) {
    visitedIds.add(customer.id);
    customer = await findEntity(reader, 'customer', customer.mergedIntoId);
  }
  return customer?.deletedAt === null ? customer : null;
}

function createDepositChanges(
  transaction: Transaction,
  { orderId, fields, depositMethod }: OrderInput,
  paidAt: number,
): LocalChange[] {
  if (depositMethod === null) return [];
  return createPaymentChanges(transaction, {
    id: transaction.createId(),
    orderId,
    amount: fields.depositAmount,
    kind: 'deposit',
    method: depositMethod,
    paidAt,
  });
}

/** A payment is never edited in place: a changed deposit is voided and entered again on its date. */
async function correctDeposit(
  transaction: Transaction,
  { original, edited, depositPaymentId }: OrderEdit,
): Promise<void> {
  const { orderId, fields } = edited;
  const isUnchanged =
    original.depositMethod === edited.depositMethod &&
    original.fields.depositAmount === fields.depositAmount;
  if (isUnchanged) return;

  const deposits = await queryEntities(
    transaction,
    'payment',
    `WHERE order_id = ? AND kind = 'deposit' AND voided_at IS NULL`,
    [orderId],
  );
  const replaced = deposits.find((payment) => payment.id === depositPaymentId);
  if (replaced) await voidPayment(transaction, replaced.id);

  const isRecorded = deposits.some(
    (payment) => payment !== replaced && payment.amount === fields.depositAmount,
  );
  if (isRecorded) return;
  const paidAt = replaced?.paidAt ?? transaction.now;
  await applyChanges(transaction, createDepositChanges(transaction, edited, paidAt));
}

function createSamplePhotoChanges(
  transaction: Transaction,
  { orderId, samplePhotoId }: OrderInput,
): LocalChange[] {
  if (samplePhotoId === null) return [];
  return createPhotoChanges(transaction, { orderId, photoId: samplePhotoId, kind: 'sample' });
}
