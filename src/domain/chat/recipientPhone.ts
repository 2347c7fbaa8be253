import { foldText } from '../text';
import {
  compilePrefix,
  compileTerms,
  findLastOffset,
  getLineAfter,
  getLineBefore,
  getPreviousLine,
  type ChatText,
  type Mention,
} from './chatText';

const RELATIVE =
  'vợ|chồng|mẹ|má|ba|bố|sếp|người yêu|ny|bạn (?:gái|trai|ấy|đó|này)|(?:cô|chị|anh|em) ấy';
const RECIPIENT_CUE = compileTerms(
  `(?:người|ng|bạn|lễ tân) nhận, nn, (?<!xác |giờ |ngày )nhận(?=:), (?:giao|gửi|ship)(?: hoa)? (?:cho|tặng)(?! (?:mình|tôi|tui|em|anh|chị)(?! [a-z]+ [(\\d])),
  tặng(?! \\d), danh thiếp, (?:số|sđt|gọi)(?: của| cho)? (?:${RELATIVE}), (?:tới|đến) nơi gọi, recipient,
  receiver, deliver to, send to, her, his, to(?=:)`,
  'g',
);
const CUSTOMER_CUE = compileTerms(
  `(?:người|ng) (?:đặt|gửi), sender, from(?=:), my (?:number|phone|cell|mobile), mine, call me,
  (?:số|sđt|đt|phone|gọi|zalo)(?: của| cho| lại)? (?:mình|tôi|tui|em|e|anh|a|chị|c)(?= là| đây| nè| nha| nhé| số|[^a-z]*$)`,
  'g',
);
const RECIPIENT_SUFFIX = compilePrefix(
  '[(-]? ?(?:là )?(?:số |sđt )?(?:người|ng) nhận(?![^)]*[:\\d])',
);
const MAX_NAME_DISTANCE = 8;

/** Returns the number that the chat gives as the recipient's. `names` are those in the messages. */
export function findRecipientPhone(
  { key }: ChatText,
  phones: readonly Mention<string>[],
  names: readonly Mention<string>[],
  customerNames: readonly string[],
): string | undefined {
  const customerWords = new Set(foldText(customerNames.join(' ')).split(' '));
  const otherNameEnds = new Set(
    names
      .filter(({ value }) => !customerWords.has(foldText(value).split(' ').at(-1) ?? ''))
      .map(({ end }) => end),
  );

  function followsOtherName(start: number): boolean {
    const offsets = Array.from({ length: MAX_NAME_DISTANCE }, (_, distance) => start - distance);
    return customerNames.length > 0 && offsets.some((offset) => otherNameEnds.has(offset));
  }

  return phones.find(({ start, end }, index) => {
    if (RECIPIENT_SUFFIX.test(getLineAfter(key, end))) return true;
    const lineStart = start - getLineBefore(key, start).length;
    const contextStart = Math.max(
      phones[index - 1]?.end ?? 0,
      lineStart - getPreviousLine(key, start).length - 1,
    );
    const context = key.slice(contextStart, start);
    const customerOffset = findLastOffset(context, CUSTOMER_CUE);
    if (findLastOffset(context, RECIPIENT_CUE) > customerOffset) return true;
    return customerOffset < 0 && followsOtherName(start);
  })?.value;
}
