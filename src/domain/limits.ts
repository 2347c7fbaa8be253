/** Input limits. Lengths count characters. The largest amount is `MAX_AMOUNT` in money.ts. */
export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_LINE_COUNT = 50;
export const MAX_FLOWERS_PER_LINE = 30;
export const MAX_QUANTITY = 9999;
export const MAX_STEMS = 9999;
