import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import { VND_CONTEXT } from '../../test/helpers/orderDrafts';
import { buildCustomer, buildOrder, CUSTOMER_ID } from '../../test/helpers/records';
import { readSetting } from '../db/deviceSettings';
import { getDayStart } from '../domain/dates';
import { ORDER_DRAFT_SETTING } from '../domain/orderDraft/draft';
import { createStore } from './createStore';
import { changeDraft, loadDraft, type DraftOrigin } from './orderDraft';

async function openWizard(origin: DraftOrigin = {}) {
  const order = buildOrder({
    cardMessage: 'Chúc mẹ vui',
    note: 'Call first',
    depositAmount: 200_000,
  });
  const context = await openTestDatabase([buildCustomer(), order]);
  const store = createStore(context);
  await store.dispatch(loadDraft(origin, VND_CONTEXT));
  return {
    ...context,
    store,
    getDraft: () => store.getState().orderDraft.draft,
    typeName: (customerName: string) =>
      store.dispatch(changeDraft((draft) => ({ ...draft, customerName }))),
    readStoredDraft: () =>
      context.database.read((reader) => readSetting(reader, ORDER_DRAFT_SETTING)),
  };
}

test('an order started from a customer opens on Product with that customer', async () => {
  const { getDraft } = await openWizard({ customerId: CUSTOMER_ID });
  expect(getDraft()).toMatchObject({ step: 'product', selectedCustomer: { id: CUSTOMER_ID } });
});

test('an order started from a day is due on that day', async () => {
  const { getDraft } = await openWizard({ dayStart: getDayStart(TEST_TIME, 2) });
  expect(getDraft()?.dueAt).toBe(Date.parse('2027-10-20T09:00:00+07:00'));
});

test('a repeated order leaves out the card message, note and deposit', async () => {
  const { getDraft } = await openWizard({ repeatOrderId: 'order-1' });
  expect(getDraft()).toMatchObject({
    address: '45 Lê Lợi, Bến Thành',
    cardMessage: '',
    note: '',
    deposit: '',
  });
});

test('a prefilled draft that the user never changed is not stored', async () => {
  const { readStoredDraft } = await openWizard({ repeatOrderId: 'order-1' });
  expect(await readStoredDraft()).toBeNull();
});

test('opening with an origin leaves an unfinished draft stored', async () => {
  const { store, typeName, readStoredDraft } = await openWizard();
  await typeName('Chị Yến');
  await store.dispatch(loadDraft({ customerId: CUSTOMER_ID }, VND_CONTEXT));
  expect(await readStoredDraft()).toMatchObject({ customerName: 'Chị Yến' });
});

test('a burst of keystrokes is stored with one write', async () => {
  const { services, typeName, readStoredDraft } = await openWizard();
  let writeCount = 0;
  services.sqlDriver.onStatement = (statement) => {
    if (statement.includes('INTO device_settings')) writeCount += 1;
  };
  await Promise.all(['Y', 'Yế', 'Yến'].map(typeName));
  expect([writeCount, (await readStoredDraft())?.customerName]).toEqual([1, 'Yến']);
});

test('a draft that was emptied again is no longer stored', async () => {
  const { typeName, readStoredDraft } = await openWizard();
  await typeName('Y');
  await typeName('');
  expect(await readStoredDraft()).toBeNull();
});
