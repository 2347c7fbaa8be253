import { listRecognizedFlowers } from './flowerLabels';

test('labels at 0.5 or above become flower names, most confident first', () => {
  const labels = [
    { label: 'tulip', confidence: 0.5 },
    { label: 'lily', confidence: 0.49 },
    { label: 'rose', confidence: 0.82 },
  ];
  expect(listRecognizedFlowers(labels, 'en')).toEqual(['rose', 'tulip']);
});

test('names are in the language of the user', () => {
  expect(listRecognizedFlowers([{ label: 'sunflower', confidence: 0.9 }], 'vi')).toEqual([
    'hướng dương',
  ]);
});

test("Vision's own identifiers map to the catalogue", () => {
  expect(listRecognizedFlowers([{ label: 'eucalyptus_tree', confidence: 0.9 }], 'en')).toEqual([
    'eucalyptus',
  ]);
});

test.each(['Plant', 'Table', 'Flower', 'Petal', 'baby'])('"%s" never becomes a flower', (label) => {
  expect(listRecognizedFlowers([{ label, confidence: 0.99 }], 'en')).toEqual([]);
});
