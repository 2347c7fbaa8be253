import { defineMessages } from '../defineMessages';

export const invoice = defineMessages({ en: {}, vi: {} });
