import { getFlowerKey, matchFlowerName } from '../flowers';
import { MAX_FLOWERS_PER_LINE, MAX_LINE_COUNT } from '../limits';
import type { OrderLine } from '../order';
import { foldText } from '../text';
import {
  BLANK_LINE,
  formatDraftAmount,
  isBlank,
  isBlankLine,
  type DraftLine,
  type MoneyFormat,
  type OrderDraft,
} from './draft';
import { matchesWords, type PastProduct } from './pastProducts';

export function createDraftLine(line: OrderLine, format: MoneyFormat): DraftLine {
  return {
    description: line.description,
    qty: String(line.qty),
    unitPrice: formatDraftAmount(line.unitPrice, format),
    flowers: line.flowers.map(({ name, stems }) => ({ name, stems: String(stems) })),
  };
}

export function addLine(draft: OrderDraft, line: DraftLine = BLANK_LINE): OrderDraft {
  return draft.lines.length >= MAX_LINE_COUNT ? draft : { ...draft, lines: [...draft.lines, line] };
}

export function updateLine(
  draft: OrderDraft,
  lineIndex: number,
  update: (line: DraftLine) => DraftLine,
): OrderDraft {
  const lines = draft.lines.map((line, index) => (index === lineIndex ? update(line) : line));
  return { ...draft, lines };
}

export function removeLine(draft: OrderDraft, lineIndex: number): OrderDraft {
  return setLines(
    draft,
    draft.lines.filter((_line, index) => index !== lineIndex),
  );
}

export function removeBlankLines(draft: OrderDraft): OrderDraft {
  return setLines(
    draft,
    draft.lines.filter((line) => !isBlankLine(line)),
  );
}

/** A draft always has a line. */
function setLines(draft: OrderDraft, lines: DraftLine[]): OrderDraft {
  return { ...draft, lines: lines.length > 0 ? lines : [BLANK_LINE] };
}

/** Returns the index of the line that already holds `product`, or -1. */
export function findProductLine(draft: OrderDraft, product: PastProduct): number {
  const descriptionKey = foldText(product.description);
  return draft.lines.findIndex(
    (line) =>
      foldText(line.description) === descriptionKey &&
      (product.unitPrice === 0 || !isBlank(line.unitPrice)),
  );
}

/** Completes the line that is being entered with `product`, or adds a line for it. */
export function addProduct(
  draft: OrderDraft,
  product: PastProduct,
  format: MoneyFormat,
): OrderDraft {
  const productLine = createDraftLine({ ...product, qty: 1 }, format);
  const lineIndex = draft.lines.findIndex(
    (line) =>
      isBlank(line.description) ||
      (isBlank(line.unitPrice) && matchesWords(product.description, line.description)),
  );
  if (lineIndex === -1) return addLine(draft, productLine);

  return updateLine(draft, lineIndex, (line) => ({
    description: productLine.description,
    qty: line.qty,
    unitPrice: isBlank(line.unitPrice) ? productLine.unitPrice : line.unitPrice,
    flowers: line.flowers.length > 0 ? line.flowers : productLine.flowers,
  }));
}

/** Returns the index of the flower `name`, or -1. A name without a colour matches any colour. */
export function findFlower(line: DraftLine, name: string): number {
  const { flowerId, colorId } = matchFlowerName(name);
  const isAnyColor = flowerId !== null && colorId === null;
  return line.flowers.findIndex((flower) =>
    isAnyColor
      ? matchFlowerName(flower.name).flowerId === flowerId
      : isSameFlower(flower.name, name),
  );
}

export function addFlower(line: DraftLine, name: string): DraftLine {
  const isListed = line.flowers.some((flower) => isSameFlower(flower.name, name));
  if (isListed || line.flowers.length >= MAX_FLOWERS_PER_LINE) return line;
  return { ...line, flowers: [...line.flowers, { name, stems: '1' }] };
}

export function toggleFlower(line: DraftLine, name: string): DraftLine {
  const flowerIndex = findFlower(line, name);
  return flowerIndex === -1 ? addFlower(line, name) : removeFlower(line, flowerIndex);
}

function isSameFlower(firstName: string, secondName: string): boolean {
  return getFlowerKey(firstName) === getFlowerKey(secondName);
}

export function updateFlower(
  line: DraftLine,
  flowerIndex: number,
  fields: Partial<DraftLine['flowers'][number]>,
): DraftLine {
  const flowers = line.flowers.map((flower, index) =>
    index === flowerIndex ? { ...flower, ...fields } : flower,
  );
  return { ...line, flowers };
}

export function removeFlower(line: DraftLine, flowerIndex: number): DraftLine {
  return { ...line, flowers: line.flowers.filter((_flower, index) => index !== flowerIndex) };
}
