import { foldText } from '../text';
import { compilePrefix, compileSuffix, compileTerms, joinTerms } from './chatText';
import { MONTH_TERMS, PRODUCT_TERMS, WEEKDAY_TERMS } from './vocabulary';

/** Parts of an address that a number or a letter follows. */
const UNIT_TERMS = `
  tầng, lầu, phòng, căn hộ, căn, block, lô, kiệt, hẻm, ngõ, ngách, số nhà, sn, ấp, thôn, xóm, tổ,
  tổ dân phố, tdp, khóm, khu phố, kp, khu, đội, tháp, tòa, toà, sảnh, cổng, km, ql, quốc lộ,
  tỉnh lộ, ktx, quầy, sạp, kiot, shophouse, room, floor, level, apt, apartment, unit, villa, tower,
  lane, alley`;
/** Parts of an address that a name follows. */
const PLACE_TERMS = `
  chung cư, c/?c, tòa nhà, toà nhà, tòa, toà, khu(?: đô thị| dân cư| công nghiệp| tập thể)?, kđt, kdc,
  kcn, cư xá, ấp, thôn, xóm, xã, thị trấn, thành phố, khoa, bệnh viện, bv, trường, khách sạn, ks, nhà hàng,
  nhà tang lễ, nhà thờ, chùa, trung tâm, sảnh, sân bay, ký túc xá, ktx, cổng, đường, ngõ, hẻm,
  ngã (?:ba|tư|[3-7]), vòng xoay, ubnd, hotel`;
/** Places that a chat also names as the occasion or the payer, as in "khai trương quán Mộc". */
const VENUE_TERMS = `
  công ty, cty, văn phòng, vp, ngân hàng, chi nhánh, cửa hàng, showroom, siêu thị, quán, tiệm, spa,
  salon, cafe, phòng khám, nha khoa, đại học, đh, học viện, viện, hội trường, nhà văn hóa, nhà hát,
  ủy ban, giáo xứ, bến xe, ga, resort, homestay, biệt thự, lễ tân,
  nhà máy, xưởng, nhà trọ, mầm non`;
/** Without diacritics these are common words, such as "cho" and "bạn". */
const ACCENTED_PLACE_TERMS = 'phường, chợ, bản, sở, phố, làng, buôn(?! ma)';
const BUILDING_TERMS = `
  vinhomes?, vincom, landmark, masteri, times city, royal city, ecopark, bitexco, keangnam, aeon`;
const AREA_TERMS = String.raw`
  [qpf]\.? ?\d\d?, [qp]\.(?= ?[a-z]), quận, phường, huyện, xã, thị (?:trấn|xã), tỉnh, thành phố, tp,
  tt, tx, tphcm, hcm, hn, hà nội, sài gòn, đà nẵng, thủ đức, gò vấp, bình thạnh, tân bình, phú nhuận,
  cầu giấy, đống đa, district, dist, ward, d\d, street, st, road`;
const PRONOUN = '(?:chị|anh|em|cô|chú|bạn|mẹ|mình|tôi|[ace])';
const PERSON_TERMS = `${PRONOUN}, bác, thầy, sĩ, ông, bà, tên, gặp, tặng, mrs?, ms`;
const PREPOSITION = '(?:tới|đến|về|qua|tại|ở|vào|vô|zô|lên|xuống|ra|sang)';

function joinExactTerms(terms: string): string {
  return `(?:${terms.trim().split(/,\s+/).join('|')})`;
}

/** Matches text instead of a key. Diacritics may be missing but not differ: "cần" is not "căn". */
function joinSpelledTerms(terms: string): string {
  return joinExactTerms(terms)
    .replace(/[^\0-\x7f]/g, (letter) => `[${letter}${foldText(letter)}]`)
    .replace(/ /g, String.raw`\s`);
}

function compileWords(source: string, flags: string): RegExp {
  return new RegExp(String.raw`(?<!\p{L})(?:${source})(?!\p{L})`, `u${flags}`);
}

const UNIT = joinSpelledTerms(UNIT_TERMS);
const PLACE = `${joinSpelledTerms(PLACE_TERMS)}|${joinExactTerms(ACCENTED_PLACE_TERMS)}`;
const VENUE = joinSpelledTerms(VENUE_TERMS);
const ANY_PLACE = `(?:${VENUE}|${PLACE}|${UNIT})`;

// Patterns for the text.

export const NUMBERED_PLACE = new RegExp(
  String.raw`(?<!\p{L}|(?:send|deliver|delivery|it) )(?:${UNIT}(?=\s?[a-z]{0,2}-?\d|\s[a-z](?!\p{L})(?<!can i))|nhà(?= [a-z]?\d)|\d+(?:st|nd|rd|th) floor|p\.?\d{3,4})`,
  'giu',
);
export const NAMED_PLACE = compileWords(`(?<venue>${VENUE})|${PLACE}`, 'gi');
export const PLACE_START = compileWords(`^${ANY_PLACE}`, 'i');
export const PLACE_ONLY = compileWords(
  `^${ANY_PLACE}(?: ${joinSpelledTerms('chị, anh, em, mình, tôi')})?$`,
  'i',
);
/** A line that ends like this continues in the next one. */
export const OPEN_ENDING = new RegExp(
  String.raw`(?:,|(?:[:,-]|chỉ|số|đến|tới) \d[\d/]*|(?<!\p{L})(?:${ANY_PLACE}|${joinSpelledTerms('số, quận, huyện, tp, nguyễn, trần, lê, phạm')}))$`,
  'iu',
);
/** A name such as "Mia Resort". */
export const NAMED_BUILDING =
  /(?<!\p{L})(?!Giao|Ship|Deliver)(?:\p{Lu}\p{L}{1,15} ){1,3}(?:Resort|Hotel|Towers?|Plaza|Building|Hospital|Residences?|City|Park|Mall|Center|Centre|School|Restaurant)\b/gu;
/** A line such as "Nghi Phú, Nghi Lộc, Nghệ An". */
export const PLACE_NAME_LIST = /^(?:\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+){1,2}(?:, | - |$)){3}/gmu;
/** A name or an area number that a lower-case word follows. */
export const NAME_BEFORE_WORD =
  /(?<!\p{L})(?:\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+|(?:[Qq]\.?|[Qq]uận |District )\d\d?)(?=(?:,| -)? \p{Ll})/gu;

/** The words of a sentence that leads up to an address. A `cue` announces the address itself. */
export const LEAD_IN = new RegExp(
  [
    compileWords(
      `(?<cue>${joinSpelledTerms(`${PREPOSITION}, giao, ship, gửi, chỗ, bên, nằm, ngồi, là, địa (?:chỉ|điểm), đc, nhà(?= $| số), deliver[a-z]*, at, to, in, is`)})`,
      '',
    ).source,
    // Before a word with diacritics, a plain "chi" or "ban" is not a pronoun: "chi nhánh".
    compileWords(
      String.raw`(?<person>${joinExactTerms(PERSON_TERMS)}|${joinTerms(PERSON_TERMS)}(?! \S*[à-ỹ]))`,
      '',
    ).source,
    compileWords(
      joinSpelledTerms(`${PRODUCT_TERMS}, ok[a-z]*, dạ, vâng, ừ, ơi, nhé, nha, nè, ạ, giúp, [gd]i?ùm, cho, của,
        nhận, luôn, thẳng, tận, gấp, lại, mới, riêng, này, đây, nay, mai, mốt, sáng, trưa, chiều, nhật, thứ \\S+,
        ngày \\S+, lúc, nhầm, khai trương, yes, hi, thanks, sorry, so, it's, we, please`),
      '',
    ).source,
    String.raw`[^\p{L}\d ,./&'-]|(?<=\p{L}{3})\. | / |^\d\. `,
  ].join('|'),
  'giu',
);

/** Not folded: lower case and diacritics tell the particle "nha" from "Nhà Bè" and "Nha Trang". */
const END_WORDS = String.raw`
  (?<!toa |so )nha+(?! be| trang| hang| tho| tang| khoa| van| nuoc| [A-Za-z]?\d\d?(?![\dh:/])), nka, nh[éeá], nhen, nghen, nè, ạ, a$, ấy, á,
  gi[úu]p, [gd]i?[ùu]m, được, [đd]c, nhận, cho(?! ray| lon| ben), l[úu]c, v[àa]o, tr[ưu][ớo]c, khoảng,
  tầm, ng[àa]y, h[ôo]m, sáng, trưa, chiều, tối, (?:sang|trua|chieu|toi) (?:mai|nay|thu),
  (?<!hoang |bach |hoàng |bạch )mai(?! ch| th), mốt, thứ, thu \d, chủ nhật, g[ọo]i, giao, ship, liên hệ,
  lien he, lh, s[ốo] (?:mình|em|chị|anh|điện), người, nguoi, tên, tới, ko, hk, không, b[óo], giỏ, lẵng, kệ, giá, tổng(?! hợp| công),
  [ce] (?:nh[ae]|nhé|ạ|ơi), bao nhiêu, đặt, lấy, rồi, em, chị, mình, bạn, có, là, thì, với, để, chuyển, về, đến, ở, is, tmr, đi(?! bộ), luôn, nghe(?! an), at, by, on, instead, before, around, for, please, pls, tomorrow, today, thanks,
  call, LH, [Ss]?[ĐđDd][Tt], [Pp]hone, [Tt]el`;
export const ADDRESS_END = new RegExp(
  [
    compileWords(joinExactTerms(END_WORDS), '').source,
    // A full stop, unless it ends an abbreviation such as "TP." or "No.".
    String.raw`(?<=[\p{L}\d]{3}|[\dà-ỹ])(?<!Apt|Dist)\. `,
    '[!?;(\\u2600-\\u27bf\\u{1f300}-\\u{1faff}]',
    ' /(?: |$)',
    // A name between the address and the phone: "…, Q1 - Ngọc Mai - 090…".
    '(?<=,[^,-]{1,30}) - (?=[^,-]{1,30}[-:] ?$)',
    '[,–-] (?:[Cc]hị|[Aa]nh|[Cc]ô|[Mm]s|[Mm]r)[ .](?!Giang|Bắc)',
  ].join('|'),
  'u',
);

// Patterns for the key.

export const AREA = compileTerms(AREA_TERMS);
export const AREA_START = compilePrefix(AREA_TERMS);
export const BUILDING = compileTerms(BUILDING_TERMS, 'g');
export const HOUSE_NUMBER =
  /(?<![a-z\d/.:#-])(?:so\s|no\.? ?)?(?:[a-z]{1,2}\d\d?[.-]|[a-z]{1,2}(?=\d+[a-z]?[/-])|[a-z])?\d{1,4}(?:[a-z]\d?| ?bis)?(?:[/-]\d{1,4}[a-z]?){0,4},?\s(?=[a-z])/g;

/** First words of common street names, for addresses without capital letters. */
export const STREET_START = compilePrefix(`
  đường, đg, phố, ngõ, ngách, hẻm, kiệt, ấp, khu phố, kp, thôn, quốc lộ, tỉnh lộ, đại lộ, ql, nguyễn, lê,
  trần, phạm, phan, võ, huỳnh, hoàng(?! anh), lý (?:thường|tự|thái|chính|nam), đinh, bùi, tôn, trương,
  điện biên, hai bà, bà triệu, cách mạng, cmt8, quang trung, hùng vương, pasteur, cộng hòa, bạch đằng,
  lạc long, âu cơ, nam kỳ, xô viết, kim mã, láng hạ`);
export const NOT_A_STREET = compilePrefix(`
  ${MONTH_TERMS}, ${joinTerms(WEEKDAY_TERMS)}(?! [a-z]), [a-z]{3,6}day, tết, chị(?! lăng), anh, em, shop, giao, ship,
  sđt, đc, dạ(?! [a-z]{3}), ok, bông, bó, red, white, pink, roses?, tulips?, vnd, usd, âl, người,
  gần, đối diện, (?:sáng|trưa|chiều|tối) (?:mai|nay|mốt|thứ),
  hồng (?:đỏ|ecuador|ohara)`);
/** Words that make the number before them a quantity, in text without capital letters. */
export const QUANTITY_WORD =
  compileTerms(`${PRODUCT_TERMS}, hoa, hồng, cúc, lan, ly, sen, huệ, tulip,
  hướng dương, đỏ, trắng, vàng, xanh, tím, chục, phút, tiếng, tuổi, năm, tháng, là, thì, thôi, mins?, minutes, stems, flowers, is`);
export const NOT_A_HOUSE_NUMBER = compileSuffix(
  'ngày, thứ, tháng, mùng, mẫu, size, lúc, đặt, lấy, mua, order, đơn',
);

export const LABEL = compileTerms(
  String.raw`(?:địa chỉ|đ/c|đ\.c|đchi)(?: (?:giao|nhận|hàng|hoa|người|mới|nhà|của|${PRONOUN}))*(?: là| sang| thành| ở| này| đây| nè)?,
  đc(?=:| \d), (?<=\n)đc(?= ), (?:nơi|địa điểm)(?: giao| nhận)?(?: hàng| hoa)?(?=:), (?:address|addr?|location|venue)(?: is|(?=:))`,
  'g',
);
/** The shop's request for the address, which the next line answers. */
export const ADDRESS_REQUEST = compileTerms(
  `(?:(?:giao|ship|nhận|gửi)(?: [a-z]+){0,2} đâu|xin(?: [a-z]+){0,3} (?:địa chỉ|đc)|where|address[?]).*`,
  'g',
);
export const DESTINATION = compileTerms(
  `(?:giao|ship|gửi|mang|đem|đưa|chở|chuyển)(?: [a-z]+){0,3}? (?:${PREPOSITION}|chỗ), (?:giao|ship)(?: cho| giúp)?(?: ${PRONOUN})?,
  ở, tại, đang ngồi, (?:deliver(?:ed|y)?|send|bring)(?: it| them)? to, at`,
  'g',
);
export const DELIVERY_CUE = compileSuffix(
  `(?:giao|ship|gửi)(?: (?:hoa|cho|giúp|${PRONOUN}))*, ${PREPOSITION}, to, at`,
);
/** Words of the conversation, which no building's name holds. */
export const REPLY =
  compileTerms(`ok[a-z]*, dạ(?= |,), vâng, shop, ơi, địa chỉ, đc, nhà ${PRONOUN}, yes, hi,
  thanks, we, i, it's, address, giao, ship, gửi, deliver[a-z]*, send, nhầm, sorry, actually`);
/** A destination that starts with a person, as in "giao tới nhà chị Lan". */
export const PERSON = compilePrefix(
  `(?:nhà |cty |công ty |chỗ )?(?:${PRONOUN}|bác|bé|sếp|my|ms|mrs?), cho`,
);
