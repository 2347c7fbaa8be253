import { defineMessages } from '../defineMessages';

export const formats = defineMessages({
  en: {
    day: 'ddd D MMM',
    date: 'D MMM YYYY',
    dateTime: 'ddd D MMM YYYY, HH:mm',
    minutes_other: '{{count}} min',
    minutes_one: '{{count}} min',
    hours_one: '{{count}} h',
    hours_other: '{{count}} h',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
  vi: {
    day: 'ddd, D/M',
    date: 'D/M/YYYY',
    dateTime: 'HH:mm, ddd D/M/YYYY',
    minutes_other: '{{count}} phút',
    hours_other: '{{count}} giờ',
    days_other: '{{count}} ngày',
  },
});
