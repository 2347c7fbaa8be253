import { openTestDatabase } from '../../test/helpers/database';
import { buildDraft, VND_CONTEXT } from '../../test/helpers/orderDrafts';
import { readAllRows } from '../../test/helpers/readAllRows';
import { ORDER_DRAFT_SETTING } from '../domain/orderDraft/draft';
import { createOrderInput } from '../domain/orderDraft/orderInput';
import { readSetting } from './deviceSettings';
import { saveDraftAsOrder, storeDraft } from './orderDraft';

describe('saving the draft as an order', () => {
  const draft = buildDraft({ deposit: '200k', samplePhotoId: 'photo-1' });
  const input = createOrderInput(draft, VND_CONTEXT);

  async function openDatabaseWithDraft() {
    const context = await openTestDatabase();
    await context.database.write((transaction) => storeDraft(transaction, draft));
    return context;
  }

  test('clears the draft', async () => {
    const { database } = await openDatabaseWithDraft();
    await database.write((transaction) => saveDraftAsOrder(transaction, input));
    expect(await database.read((reader) => readSetting(reader, ORDER_DRAFT_SETTING))).toBeNull();
  });

  test('ignores a late change to the draft', async () => {
    const { database } = await openDatabaseWithDraft();
    await database.write((transaction) => saveDraftAsOrder(transaction, input));
    await database.write((transaction) => storeDraft(transaction, draft));
    expect(await database.read((reader) => readSetting(reader, ORDER_DRAFT_SETTING))).toBeNull();
  });

  test('leaves the draft and no partial order, whichever statement fails', async () => {
    const reference = await openDatabaseWithDraft();
    let statementCount = 0;
    reference.services.sqlDriver.onStatement = () => void (statementCount += 1);
    await reference.database.write((transaction) => saveDraftAsOrder(transaction, input));
    expect(statementCount).toBeGreaterThan(10);

    const { database, services } = await openDatabaseWithDraft();
    const rowsBefore = await readAllRows(database);
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      let statementIndex = 0;
      services.sqlDriver.onStatement = () => {
        if (statementIndex++ === failingIndex) throw new Error('disk full');
      };
      await expect(
        database.write((transaction) => saveDraftAsOrder(transaction, input)),
      ).rejects.toThrow('disk full');
      expect(await readAllRows(database)).toEqual(rowsBefore);
    }
  });
});
