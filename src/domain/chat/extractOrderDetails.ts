import { findAddress } from './address';
import { chooseAmount } from './amount';
import { findCardMessages } from './cardMessage';
import { maskSpans } from './chatText';
import { findClockTimes } from './clockTimes';
import { chooseDueTime } from './dueTime';
import {
  findCustomerNames,
  findOtherNames,
  isAutomaticSender,
  listDistinctNames,
  parseTitleNames,
} from './names';
import type { OrderDetails } from './orderDetails';
import { findPhones, listCurrentPhones } from './phones';
import { findPrices } from './prices';
import { findRecipientPhone } from './recipientPhone';
import { parseLayout } from './screenLayout';
import { findShopDetails, isCancellation } from './shopLines';

/**
 * Reads an order from the lines of a chat. Each step masks the text that it claims, so the less
 * certain rules that follow cannot read a phone as a house number or an alley number as a date.
 */
export function extractOrderDetails(lines: string[], now: Date, currency = 'VND'): OrderDetails {
  const { title, chat, timestamps } = parseLayout(lines);
  if (isAutomaticSender(title)) return { phones: [], names: [] };

  const phoneMentions = findPhones(chat, currency);
  const cardMessages = findCardMessages(chat);
  const titleSpan = { start: 0, end: title.length };
  const messages = maskSpans(chat, [
    titleSpan,
    ...phoneMentions,
    ...cardMessages,
    ...findShopDetails(chat),
  ]);

  const prices = findPrices(messages, currency);
  const withoutPrices = maskSpans(messages, prices);
  const times = findClockTimes(withoutPrices);
  const withoutTimes = maskSpans(withoutPrices, times);
  const address = findAddress(withoutTimes);
  const addressSpans = address ? [address] : [];
  const remainder = maskSpans(withoutTimes, addressSpans);

  const customerNames = [
    ...parseTitleNames(title),
    ...findCustomerNames(remainder).map(({ value }) => value),
  ];
  const otherNames = findOtherNames(remainder, phoneMentions);
  const phones = listCurrentPhones(chat, phoneMentions);
  const currentPhones = new Set(phones);
  const messagePhones = phoneMentions.filter(
    ({ start, value }) => start >= title.length && currentPhones.has(value),
  );

  const details: OrderDetails = {
    phones,
    names: listDistinctNames([...customerNames, ...otherNames.map(({ value }) => value)]),
    recipientPhone: findRecipientPhone(
      maskSpans(chat, addressSpans),
      messagePhones,
      otherNames,
      customerNames,
    ),
    address: address?.value,
    cardMessage: cardMessages.at(-1)?.value,
    ...(!isCancellation(messages) && {
      amount: chooseAmount(messages, prices),
      ...chooseDueTime({ chat: remainder, times, timestamps, now: now.getTime() }),
    }),
  };
  return removeUndefinedFields(details);
}

function removeUndefinedFields({ phones, names, ...optionalFields }: OrderDetails): OrderDetails {
  const entries = Object.entries(optionalFields).filter(([, value]) => value !== undefined);
  return { phones, names, ...Object.fromEntries(entries) };
}
