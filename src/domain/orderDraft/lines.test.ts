import { buildDraft, buildLine, VND_CONTEXT } from '../../../test/helpers/orderDrafts';
import { MAX_LINE_COUNT } from '../limits';
import { BLANK_LINE, type DraftLine } from './draft';
import { addFlower, addLine, addProduct, removeBlankLines } from './lines';
import {
  completeFlowerName,
  listProductChips,
  listUsedFlowers,
  type PastProduct,
} from './pastProducts';

const BASKET: PastProduct = {
  description: 'Giỏ hướng dương',
  unitPrice: 750_000,
  flowers: [{ name: 'sunflower', stems: 9 }],
  saleCount: 1,
  isFromCustomer: false,
};
const BOUQUET: PastProduct = {
  ...BASKET,
  description: 'Bó hồng đỏ',
  flowers: [{ name: 'hồng đỏ', stems: 20 }],
  saleCount: 5,
};

function addBasket(line: DraftLine): DraftLine[] {
  return addProduct(buildDraft({ lines: [line] }), BASKET, VND_CONTEXT).lines;
}

test('a past product fills the description, price and flowers of a blank line', () => {
  expect(addBasket(BLANK_LINE)).toEqual([
    {
      description: 'Giỏ hướng dương',
      qty: '1',
      unitPrice: '750,000',
      flowers: [{ name: 'sunflower', stems: '9' }],
    },
  ]);
});

test('a past product completes a description that is being typed', () => {
  expect(addBasket({ ...BLANK_LINE, description: 'gio hu' })).toMatchObject([
    { description: 'Giỏ hướng dương' },
  ]);
});

test('a past product keeps a price that was typed', () => {
  expect(addBasket({ ...BLANK_LINE, unitPrice: '600k' })).toMatchObject([{ unitPrice: '600k' }]);
});

test('a past product goes below a line that describes something else', () => {
  expect(addBasket({ ...BLANK_LINE, description: 'Kệ khai trương' })).toHaveLength(2);
});

test('typing a description narrows the product chips', () => {
  const draft = buildDraft({ lines: [{ ...BLANK_LINE, description: 'hong' }] });
  expect(listProductChips([BASKET, BOUQUET], draft)).toEqual([BOUQUET]);
});

test('an extra line that was left blank is dropped', () => {
  expect(removeBlankLines(addLine(buildDraft())).lines).toEqual([buildLine()]);
});

test('no line is added past the limit', () => {
  const draft = buildDraft({ lines: Array(MAX_LINE_COUNT).fill(buildLine()) });
  expect(addLine(draft).lines).toHaveLength(MAX_LINE_COUNT);
});

test('a flower is not added again under its name in the other language', () => {
  expect(addFlower(addFlower(BLANK_LINE, 'red rose'), 'hồng đỏ').flowers).toHaveLength(1);
});

test('used flowers are ranked by sales and named in the language of the app', () => {
  expect(listUsedFlowers([BASKET, BOUQUET], 'en')).toEqual(['red rose', 'sunflower']);
});

test('a flower of the shop is suggested before the catalogue', () => {
  expect(completeFlowerName('hong', ['hồng juliet nhà vườn'], 'vi', 2)).toEqual([
    'hồng juliet nhà vườn',
    'hoa hồng',
  ]);
});
