import { findDescribedFlowers } from './describedFlowers';

test.each(['Bó 20 hồng đỏ', 'bo 20 hong do', 'Bó 20 bông hồng đỏ tặng mẹ', '20 red roses'])(
  '"%s" has 20 red roses',
  (description) => {
    expect(findDescribedFlowers(description, 'vi')).toEqual([{ name: 'hồng đỏ', stems: '20' }]);
  },
);

test('each flower takes the count before it', () => {
  expect(findDescribedFlowers('Giỏ 5 hướng dương + 10 tulip trắng', 'vi')).toEqual([
    { name: 'hướng dương', stems: '5' },
    { name: 'tulip trắng', stems: '10' },
  ]);
});

test('"mix" separates two flowers', () => {
  const flowers = findDescribedFlowers('Bó hồng đỏ mix baby', 'vi');
  expect(flowers.map(({ name }) => name)).toEqual(['hồng đỏ', 'hoa baby']);
});

test('a flower without a count has one stem', () => {
  expect(findDescribedFlowers('Hộp cẩm tú cầu', 'vi')).toEqual([
    { name: 'cẩm tú cầu', stems: '1' },
  ]);
});

test.each(['', 'Kệ hoa khai trương', 'Bó hoa sinh nhật tone hồng', 'Vòng hoa chia buồn'])(
  '"%s" has no flower',
  (description) => {
    expect(findDescribedFlowers(description, 'vi')).toEqual([]);
  },
);
