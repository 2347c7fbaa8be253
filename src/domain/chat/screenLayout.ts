import { convertFullWidthCharacters, normalizeText } from '../text';
import { createChatText, joinTerms, type ChatText, type Mention } from './chatText';
import { CARRIER_TERMS, MONTH_TERMS, WEEKDAY_TERMS } from './vocabulary';

export interface ChatLayout {
  /** The contact's name above the messages, or empty. It is the first line of `chat`. */
  title: string;
  /** The title and the messages, one per line. An interface line becomes an empty line. */
  chat: ChatText;
  /** The keys of the time stamps, each at the offset where it stood. */
  timestamps: Mention<string>[];
}

/** A longer line is split, which bounds the work that any pattern can do on one line. */
const LINE_CHUNK = /\S.{0,399}(?=\s|$)|\S{1,400}/g;
const MAX_TITLE_LENGTH = 50;

const CLOCK = String.raw`\d{1,2}:\d\d(?: ?(?:am|pm|sa|ch))?`;
const STAMP_DAY = joinTerms(String.raw`hôm nay, hôm qua, today, yesterday, t[2-7], th [2-7], cn,
  thứ (?:[2-7]|hai|ba|tư|năm|sáu|bảy), chủ nhật, ${WEEKDAY_TERMS}, \d\d?/\d\d?/\d\d(?:\d\d)?,
  \d\d? (?:thg|th) \d\d?(?:,? \d{4})?, ${joinTerms(MONTH_TERMS)} \d\d?(?:,? \d{4})? at`);
const TIMESTAMP = new RegExp(
  `^(?:${CLOCK}(?:,? ${STAMP_DAY}){0,2}|(?:${STAMP_DAY},? ){1,2}(?:luc |at )?(?!\\S+[ap]m)${CLOCK}|hom (?:nay|qua)|today|yesterday)[ /✓✔]*$`,
);
const STATUS_ITEM = joinTerms(String.raw`${CLOCK}, \d{1,3} ?%?, [345]g\+?, (?:vo ?)?lte, wi-?fi,
  [il]{1,4}, sim ?\d, [km]b?/s, sos, ${CARRIER_TERMS}`);
const STATUS_BAR = new RegExp(`^[^a-z\\d+]*(?:${STATUS_ITEM}(?![a-z\\d])[^a-z\\d]*){0,8}$`);
const PRESENCE = new RegExp(
  `^${joinTerms(String.raw`(?:vừa |mới |đang )*(?:truy cập|hoạt động), active, online, last seen,
    trực tuyến, người lạ, \d+ (?:thành viên|members), tin nhắn văn bản, text message, imessage,
    business chat, đang (?:nhập|soạn), typing`)}(?![a-z]).{0,25}$`,
);
const INTERFACE_LINE = new RegExp(
  `^[^a-z\\d]*${joinTerms(String.raw`tin nhắn, nhắn tin, (?:nhập|soạn) tin nhắn, aa, message, sms,
    type a message, (?:đã (?:gửi|nhận|xem|chuyển|đọc)|seen|read|sent|delivered)(?: lúc)?(?: ${CLOCK})?,
    kết bạn, chặn, gọi điện, gọi lại, xem trang cá nhân, view profile, nhấn đúp để, zalo, messenger,
    messages, chats?, back, quay lại, trả lời, đã chuyển tiếp, forwarded, \[?hình ảnh, hd,
    cuộc gọi .*, tin nhắn thoại.*, voice message.*, missed .*call, .* đã thu hồi .*, tin nhắn đã .*, .* unsent a message,
    .* đã trả lời (?:một|bạn|tin).*, .* replied to .*, không thể trả lời .*`)}[^a-z\\d]*$`,
);
/** The time and sender that some apps put before each copied message. */
const COPIED_PREFIX = /^\[[\d/:., -]{4,22}(?:[AP]M)?\] ?/;

/** Separates a chat's content from the status bar, time stamps and buttons around it. */
export function parseLayout(rawLines: readonly string[]): ChatLayout {
  const lines = splitLines(rawLines).map(createChatText);
  const firstIndex = lines.findIndex(({ key }) => !isStatusBar(key) && !isInterfaceLine(key));
  const titleIndex = findTitleIndex(lines, firstIndex);
  const title = lines[titleIndex]?.text ?? '';

  const timestamps: Mention<string>[] = [];
  let text = `${title}\n\n`;
  for (const [index, line] of lines.entries()) {
    if (TIMESTAMP.test(line.key)) {
      timestamps.push({ start: text.length, end: text.length, value: line.key });
    }
    if (firstIndex < 0 || index < firstIndex || index <= titleIndex) continue;
    const isPresence = index <= firstIndex + 2 && PRESENCE.test(line.key);
    text += isPresence || isInterfaceLine(line.key) ? '\n' : `${line.text}\n`;
  }
  return { title, chat: createChatText(text), timestamps };
}

/** Returns -1 without a title. In a group, the first sender's name takes its place. */
function findTitleIndex(lines: readonly ChatText[], firstIndex: number): number {
  if (firstIndex < 0 || !isTitle(lines, firstIndex)) return -1;
  const isGroup = /^\d+ (?:thanh vien|members)/.test(lines[firstIndex + 1]?.key ?? '');
  return isGroup && isProperName(lines[firstIndex + 2]?.text ?? '') ? firstIndex + 2 : firstIndex;
}

function isProperName(text: string): boolean {
  return /^\p{Lu}[\p{L}'.-]*(?: \p{Lu}[\p{L}'.-]*){0,4}$/u.test(text);
}

function splitLines(rawLines: readonly string[]): string[] {
  return rawLines
    .flatMap((line) => line.match(LINE_CHUNK) ?? [])
    .map((line) => normalizeText(convertFullWidthCharacters(line)))
    .map((line) => line.replace(/\ufe0f?\u20e3/g, '').replace(COPIED_PREFIX, ''))
    .filter((line) => line !== '');
}

function isStatusBar(key: string): boolean {
  const startsWithClock = /^\d{1,2}:\d\d(?![a-z\d])/.test(key) && !/[a-z]{4}|\d{4}/.test(key);
  return startsWithClock || (STATUS_BAR.test(key) && key.replace(/\D/g, '').length < 9);
}

function isInterfaceLine(key: string): boolean {
  return TIMESTAMP.test(key) || INTERFACE_LINE.test(key);
}

/** Pasted text and cropped screenshots start with a message instead. */
function isTitle(lines: readonly ChatText[], index: number): boolean {
  const { text = '', key = '' } = lines[index] ?? {};
  if (text.length > MAX_TITLE_LENGTH || PRESENCE.test(key)) return false;
  if (lines.slice(index + 1, index + 3).some((line) => PRESENCE.test(line.key))) return true;

  const words = text.match(/\p{L}+/gu) ?? [];
  const isCapitalized = words.every((word) => /^\p{Lu}/u.test(word));
  const isBelowStatusBar = index > 0 && !lines.slice(1, index).some(isDayStamp);
  if (isBelowStatusBar) return words.length <= (isCapitalized ? 7 : 4) && !/[:?]/.test(text);
  return index === 0 && isProperName(text);
}

function isDayStamp({ key }: ChatText): boolean {
  return TIMESTAMP.test(key) && /[a-z]{3}/.test(key);
}
