import { defineMessages } from '../defineMessages';

export const tabs = defineMessages({
  en: {
    today: 'Today',
    calendar: 'Calendar',
    shopping: 'Shopping',
    customers: 'Customers',
    stats: 'Stats',
  },
  vi: {
    today: 'Hôm nay',
    calendar: 'Lịch',
    shopping: 'Mua hoa',
    customers: 'Khách',
    stats: 'Thống kê',
  },
});
