import { defineMessages } from '../defineMessages';

export const peakDay = defineMessages({ en: {}, vi: {} });
