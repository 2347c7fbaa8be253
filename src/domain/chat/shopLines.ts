import { compileTerms, findMentions, type ChatText, type Span } from './chatText';

/** Phrases after which a line is about the shop itself or its bank account. */
const SHOP_DETAIL = new RegExp(
  `${
    compileTerms(String.raw`(?<!chị |anh |cô )(?:mở|đóng) cửa, giờ làm việc, opening hours, we(?: are|'re) open,
      open (?:daily|from), (?:địa chỉ|đc|đ/c) (?:của )?(?:shop|tiệm|cửa hàng|bên em),
      (?:shop|tiệm|cửa hàng|bên em) (?:em |mình )?(?:ở|tại|nằm ở)(?! ?i), our (?:shop|store) is,
      (?:ghé|qua) (?:shop|tiệm) (?:em )?(?:ở|tại), chủ (?:tk|tài khoản), ctk, account (?:name|holder),
      số dư, sd(?=:), số tiền gd`).source
  }.*`,
  'g',
);

/** A customer's question whose answer, in the next line, is the shop's own address. */
const SHOP_ADDRESS_ANSWER = new RegExp(
  `${compileTerms('(?:shop|tiệm|cửa hàng)(?: mình| em| bạn)? (?:ở đâu|ở chỗ nào|số mấy), where is (?:your|the) (?:shop|store)').source}.*\\n+(?:da|[0-9]|we).*`,
  'g',
);

/** Finds text whose times, addresses, names and amounts are not the order's. */
export function findShopDetails({ key }: ChatText): Span[] {
  return [SHOP_DETAIL, SHOP_ADDRESS_ANSWER].flatMap((pattern) =>
    findMentions(key, pattern, () => true),
  );
}

const CANCELLATION = compileTerms(
  `hủy (?:giúp|giùm|dùm|hộ|đơn|cho), (?:xin|muốn|mình|chị|anh|em) hủy(?= đơn| nha| nhé), cancel,
  (?:không|ko|k) (?:lấy|đặt) nữa`,
  'g',
);
const NEW_ORDER = compileTerms('đặt lại, đặt (?:cho|giúp), lấy (?:bó|giỏ|mẫu), đổi sang, instead');

/** Returns whether the chat calls an order off without placing another. */
export function isCancellation({ key }: ChatText): boolean {
  const mention = findMentions(key, CANCELLATION, () => true).at(-1);
  return mention !== undefined && !NEW_ORDER.test(key.slice(mention.end));
}
