/** What a chat says about an order. A field is absent when the chat does not state it clearly. */
export interface OrderDetails {
  /** Every phone in the chat, normalised and in reading order. It includes `recipientPhone`. */
  phones: string[];
  /** The customer's most likely name comes first. */
  names: string[];
  recipientPhone?: string;
  address?: string;
  /** ISO 8601 with the local UTC offset. */
  dueAt?: string;
  /** `YYYY-MM-DD`, when the chat gives a day but no clock time. */
  dueDate?: string;
  /** The agreed total in minor units. */
  amount?: number;
  cardMessage?: string;
}

/** The most characters that a pasted message may have. */
export const MAX_CHAT_LENGTH = 10_000;
