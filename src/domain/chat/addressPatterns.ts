import { compilePrefix, compileSuffix, compileTerms, joinTerms } from './chatText';
import { MONTH_TERMS, WEEKDAY_TERMS } from './vocabulary';

const NUMBERED_PLACE_TERMS = `
  tầng, lầu, phòng, căn hộ, căn, block, lô, kiệt, hẻm, ngõ, ngách, số nhà, sn, ấp, thôn, xóm, tổ,
  khu phố, kp, khu, đội, tháp, tòa, sảnh, km, ql, quốc lộ, tỉnh lộ, ktx, quầy, sạp, room, floor, level, apt, apartment, unit,
  villa, tower`;
const NAMED_PLACE_TERMS = `
  chung cư, cc, tòa nhà, tòa, khu đô thị, kđt, kdc, kcn, cư xá, ấp, thôn, xóm, xã, khoa,
  bệnh viện, bv, trường(?: thpt| thcs| tiểu học| mầm non| đh| đại học)?, khách sạn, ks, nhà hàng,
  nhà tang lễ, nhà thờ, chùa, trung tâm(?: tiệc cưới| hội nghị)?, sảnh, sân bay, ký túc xá, ktx(?: khu)?, cổng(?: trường)?,
  đường, hotel`;
const BUILDING_TERMS = `
  vinhomes?, vincom, landmark, masteri, times city, royal city, ecopark, bitexco, keangnam`;
const AREA_TERMS = String.raw`
  [qp]\.? ?\d\d?, [qp]\.(?= ?[a-z]), quận, phường, huyện, xã, thị (?:trấn|xã), tp, tphcm, hcm, hn,
  hà nội, sài gòn, đà nẵng, thủ đức, gò vấp, bình thạnh, tân bình, phú nhuận, cầu giấy, đống đa,
  district, ward, d\d, street, st, road`;

export const AREA = compileTerms(AREA_TERMS);
export const AREA_START = compilePrefix(AREA_TERMS);
export const PLACE_START = compilePrefix(NAMED_PLACE_TERMS);
export const BUILDING = compilePrefix(BUILDING_TERMS);

/** First words of common street names, for addresses without capital letters. */
export const STREET_START = compilePrefix(`
  đường, phố, ngõ, ngách, hẻm, kiệt, ấp, khu phố, kp, thôn, quốc lộ, tỉnh lộ, đại lộ, ql, nguyễn, lê, trần, phạm, phan, võ,
  huỳnh, hoàng(?! anh), lý (?:thường|tự|thái|chính|nam), đinh, bùi, tôn, trương, điện biên, hai bà,
  bà triệu, cách mạng, cmt8, quang trung, hùng vương, pasteur, cộng hòa, bạch đằng, lạc long, âu cơ,
  nam kỳ, xô viết, kim mã, láng hạ`);
export const NOT_A_STREET = compilePrefix(`
  ${MONTH_TERMS}, ${joinTerms(WEEKDAY_TERMS)}(?! [a-z]), tết, chị(?! lăng), anh, em, shop, giao, ship,
  sđt, đc, dạ(?! [a-z]{3}), ok, bông, bó, red, white, pink, roses?, tulips?, vnd, usd, âl, người,
  hồng (?:đỏ|ecuador|ohara)`);
export const NOT_A_HOUSE_NUMBER = compileSuffix(
  'ngày, thứ, tháng, mùng, mẫu, size, lúc, đặt, lấy, mua, order, đơn',
);

export const LABEL = compileTerms(
  String.raw`(?:địa chỉ|đ/c|đ\.c|đchi)(?: (?:giao|nhận|hàng|hoa|người|mới|nhà|mình|em|chị|anh|của))*(?: là)?,
  đc(?=:| \d), (?:nơi|địa điểm)(?: giao| nhận)?(?=:), (?:address|addr?|location|venue)(?: is|(?=:))`,
  'g',
);
export const DESTINATION = compileTerms(
  `(?:giao|ship|gửi|mang|đem|chở)(?: [a-z]+){0,3}? (?:tới|đến|về|qua|tại|ở|vào|lên|ra),
  (?:deliver(?:ed)?|send)(?: it)? to, (?:are|am|staying|stay|live) at`,
  'g',
);
/** A destination that starts with a person, as in "giao tới nhà chị Lan". */
export const PERSON = compilePrefix(
  '(?:nhà |cty |công ty |chỗ )?(?:chị|anh|em|cô|bạn|mẹ|mình|my|ms|mrs?), cho',
);
export const HOUSE_NUMBER =
  /(?<![a-z\d/.:#-])(?:so |no\.? ?)?(?:[a-z]\d\d?\.|[a-z])?\d{1,4}(?:[a-z]|bis)?(?:[/-]\d{1,4}[a-z]?){0,4},? (?=[a-z])/g;
export const NUMBERED_PLACE = compileTerms(
  String.raw`${joinTerms(NUMBERED_PLACE_TERMS)}(?= ?[a-z]{0,2}-?\d| [a-z]\b),
  \d+(?:st|nd|rd|th) floor, p\.?\d{3,4}`,
  'g',
);
export const NAMED_PLACE = compileTerms(
  `${joinTerms(NAMED_PLACE_TERMS)}(?= ), ${BUILDING_TERMS}`,
  'g',
);
/** A name such as "Mia Resort". Matched on the text. */
export const NAMED_BUILDING =
  /(?<!\p{L})(?!Giao|Ship)(?:\p{Lu}\p{L}{1,15} ){1,3}(?:Resort|Hotel|Tower|Plaza|Building|Hospital|Residences?)\b/gu;
/** Words that fold to a place term. Matched on the text. */
export const PLACE_LOOKALIKE =
  /^(?:cần|tặng|đổi|dời|công|cộng|chưa|chúa|dương|trương|thấp|can i)(?!\p{L})/iu;
/** A line that ends like this continues in the next one. */
export const OPEN_ENDING = compileSuffix(
  `${NUMBERED_PLACE_TERMS}, ${NAMED_PLACE_TERMS}, quận, phường, huyện, tp, nguyễn, trần, lê, phạm`,
);

/** Not folded: lower case and diacritics tell the particle "nha" from "Nhà Bè" and "Nha Trang". */
const END_WORDS = String.raw`
  (?<!toa |so )nha(?! be| trang| hang| tho| tang), nh[éeá], nhen, nghen, nè, ạ, a$, ấy, á, gi[úu]p,
  [gd]i?[ùu]m, được, nhận, cho(?! ray| lon| ben), l[úu]c, v[àa]o, tr[ưu][ớo]c, khoảng, tầm, ng[àa]y,
  h[ôo]m, sáng, trưa, chiều, tối, (?:sang|trua|chieu|toi) (?:mai|nay|thu), (?<!hoang |bach )mai(?! ch| th),
  mốt, thứ, thu \d, chủ nhật, g[ọo]i, giao, ship, liên hệ, lh, số (?:mình|em|chị|anh|điện), người, tên,
  tới nơi, ko, không, b[óo], giỏ, lẵng, kệ, giá, tổng, bao nhiêu, đặt, lấy, rồi, at, by, on, before, around, for,
  please, pls, tomorrow, today, thanks, call, [Ss]?[ĐđDd][Tt], [Pp]hone, [Tt]el`;
export const ADDRESS_END = new RegExp(
  [
    String.raw`(?<!\p{L})(?:${END_WORDS.trim().split(/,\s+/).join('|')})(?!\p{L})`,
    String.raw`\. \p{Lu}\p{Ll}+ \p{Ll}`,
    '[!?;(\\u2600-\\u27bf\\u{1f300}-\\u{1faff}]',
    '[,–-] (?:[Cc]hị|[Aa]nh|[Cc]ô|[Mm]s|[Mm]r)[ .](?!Giang|Bắc)',
  ].join('|'),
  'u',
);
