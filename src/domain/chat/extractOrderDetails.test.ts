import fc from 'fast-check';

import { extractOrderDetails } from './extractOrderDetails';

/** Monday 18 October 2027, 09:41 local time. */
const NOW = new Date(2027, 9, 18, 9, 41);

function extractFrom(...lines: string[]) {
  return extractOrderDetails(lines, NOW);
}

describe('phones', () => {
  test.each([
    ['the letter O for zero', ['O9O3 518 274']],
    ['spaced digits', ['0 9 0 3 5 1 8 2 7 4']],
    ['dotted digits', ['0903.518.274']],
    ['digits that wrap', ['số mình là 0903', '518 274']],
    ['the calling code', ['+84 90 351 8274']],
    ['a label and no leading zero', ['sdt 903518274']],
    ['a house number after it', ['0903 518 274 45 Lê Lợi']],
    ['a finished transfer before it', ['Mình ck VCB rồi nhé 0903518274']],
  ])('reads a number with %s', (_description, lines) => {
    expect(extractFrom(...lines).phones).toEqual(['0903518274']);
  });

  test('converts a pre-2018 prefix', () => {
    expect(extractFrom('01684 729 305').phones).toEqual(['0384729305']);
  });

  test.each([
    ['a bank account', 'STK MB Bank: 0968135724'],
    ['an account before its bank', '0968135724 MB Bank'],
    ['a price', 'Ngân sách 350.000.000'],
    ['a tax code', 'MST 0382847596'],
    ['an order code', 'đơn DH0938271645'],
    ['clock times', '09:30 - 10:15 - 11:45'],
  ])('does not offer %s', (_description, line) => {
    expect(extractFrom(line).phones).toEqual([]);
  });

  test('drops a number that the customer corrects', () => {
    expect(extractFrom('0989 241 673', 'à nhầm', '0989 241 637').phones).toEqual(['0989241637']);
  });

  test('tells the recipient from the customer', () => {
    const details = extractFrom('Người đặt: 0977 305 816', 'Người nhận: 0365 740 192');
    expect(details.recipientPhone).toBe('0365740192');
  });

  test('reads the domestic numbers of a shop abroad', () => {
    expect(extractOrderDetails(['call (213) 373-4253'], NOW, 'USD').phones).toEqual(['2133734253']);
  });
});

describe('names', () => {
  test('the title comes first, without its honorific', () => {
    const { names } = extractFrom('09:41', 'Cô Cúc', 'Đang hoạt động', 'Người nhận: Lê Vy');
    expect(names).toEqual(['Cúc', 'Lê Vy']);
  });

  test('a name that folds to an honorific stays whole', () => {
    expect(extractFrom('09:41', 'Ánh Dương', 'Đang hoạt động').names).toEqual(['Ánh Dương']);
  });

  test('the first line of a pasted message is not a name', () => {
    expect(extractFrom('Shop ơi còn hoa không').names).toEqual([]);
  });
});

describe('due time', () => {
  test.each([
    ['mai 9h giao', new Date(2027, 9, 19, 9)],
    ['giao 2 rưỡi chiều thứ 5', new Date(2027, 9, 21, 14, 30)],
    ['7h kém 15 sáng 20/10', new Date(2027, 9, 20, 6, 45)],
    ['thứ 2 tuần sau 8h tối', new Date(2027, 9, 25, 20)],
    ['giao 2/1 lúc 10h', new Date(2028, 0, 2, 10)],
    ['mai 9h giao, thôi đổi thành 10h', new Date(2027, 9, 19, 10)],
    ['deliver tomorrow at 6:30 pm', new Date(2027, 9, 19, 18, 30)],
    ['28 Tết giao 8h', new Date(2028, 0, 24, 8)],
  ])('reads "%s" in the local time zone', (line, expectedTime) => {
    expect(new Date(extractFrom(line).dueAt ?? '')).toEqual(expectedTime);
  });

  test('a day without a clock time is only a date', () => {
    expect(extractFrom('chiều mai giao nhé')).toEqual({
      phones: [],
      names: [],
      dueDate: '2027-10-19',
    });
  });

  test('"mai" counts from the day on which it was sent', () => {
    expect(extractFrom('21:47 Hôm qua', 'mai giao giúp mình nhé').dueDate).toBe('2027-10-18');
  });

  test.each([
    ['a name', 'giao cho chị Mai nhé'],
    ['a date that does not exist', 'giao 31/11 lúc 9h'],
    ['the time of a payment', 'tối nay 8h mình chuyển khoản'],
    ['opening hours', 'Shop mở cửa 7h-21h hôm nay'],
  ])('does not offer %s', (_description, line) => {
    const { dueAt, dueDate } = extractFrom(line);
    expect(dueAt ?? dueDate).toBeUndefined();
  });
});

describe('amount', () => {
  test.each([
    ['đặt bó 500k, cọc 200k', 500_000],
    ['đặt bó 500k + ship 30k', 530_000],
    ['đặt 3 bó, mỗi bó 200k', 600_000],
    ['đặt kệ 1 triệu rưỡi', 1_500_000],
  ])('reads the total of "%s"', (line, expectedAmount) => {
    expect(extractFrom(line).amount).toBe(expectedAmount);
  });

  test.each([
    ['an undecided quote', 'đặt bó nhỏ 280k, bó lớn 450k'],
    ['another currency', 'ok, the total is $60'],
    ['a street name', 'giao 12 Bà Triệu'],
  ])('does not offer %s', (_description, line) => {
    expect(extractFrom(line).amount).toBeUndefined();
  });

  test('is in minor units of the given currency', () => {
    expect(extractOrderDetails(['the total is $45.50'], NOW, 'USD').amount).toBe(4550);
  });
});

describe('address and card', () => {
  test('an address stops before the words that follow it', () => {
    expect(extractFrom('giao 45 Lê Lợi, Nhà Bè lúc 9h nha').address).toBe('45 Lê Lợi, Nhà Bè');
  });

  test.each([
    [
      'a building before the number',
      'giao tới Sở Tài chính, 142 Lê Lợi',
      'Sở Tài chính, 142 Lê Lợi',
    ],
    ['a person before the number', 'Tặng cô Nguyệt, 8 Phan Bội Châu', '8 Phan Bội Châu'],
    ['a remark after it', '63 Lê Lai, Hải Phòng nhà cổng xanh', '63 Lê Lai, Hải Phòng'],
    ['no number', 'Bạn nhận ở đâu ạ\nHighlands Coffee Hồ Gươm', 'Highlands Coffee Hồ Gươm'],
    ['no capitals', 'giao 56 ngo quyen nhe', '56 ngo quyen'],
    ['a wrapped name', 'Shop giao bó này tới 22 Phan Đình\nPhùng nhé', '22 Phan Đình Phùng'],
    ['a town that ends in a place term', '63 Lê Lai, Hải Phòng\ncảm ơn', '63 Lê Lai, Hải Phòng'],
    ['a correction', 'giao 81 Bạch Đằng\nNhầm, 18 Bạch Đằng', '18 Bạch Đằng'],
  ])('reads an address with %s', (_description, text, expectedAddress) => {
    expect(extractFrom(text).address).toBe(expectedAddress);
  });

  test.each([
    ['a billing address', 'Xuất hóa đơn về 10 Phổ Quang, Tân Bình'],
    ["the shop's own address", 'Shop ở đâu vậy\nDạ 58 Hồ Thị Kỷ ạ'],
    ['a label without an address', 'Địa chỉ: như cũ'],
    ['a district alone', 'Shop có ship quận 7 không'],
    ['a quantity of flowers', '50 hồng đỏ gói giấy đen'],
  ])('does not offer %s', (_description, text) => {
    expect(extractFrom(text).address).toBeUndefined();
  });

  test('an alley number is not a date', () => {
    expect(extractFrom('giao 20/11 Lê Lợi').dueDate).toBeUndefined();
  });

  test('a date in the card message is not the delivery day', () => {
    expect(extractFrom('Thiệp: Chúc mẹ 20/10 vui vẻ')).toEqual({
      phones: [],
      names: [],
      cardMessage: 'Chúc mẹ 20/10 vui vẻ',
    });
  });
});

test('one string with line breaks reads like separate lines', () => {
  const lines = ['Người nhận: Lê Vy', '0365 740 192', '45 Lê Lợi'];
  expect(extractFrom(lines.join('\r\n'))).toEqual(extractFrom(...lines));
});

test('no text makes it throw', () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('mai', '9h', '99/99', 'thiệp:', '5tr', '090'),
  );
  const line = fc.array(word).map((words) => words.join(' '));
  fc.assert(fc.property(fc.array(line), (lines) => void extractFrom(...lines)));
});
