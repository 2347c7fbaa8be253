import { defineMessages } from '../defineMessages';

export const search = defineMessages({
  en: {
    title: 'Search orders',
    placeholder: 'Name, phone, product…',
    unpaid: 'Unpaid',
    noMatchTitle: 'No order matches',
    noMatchMessage: 'Try fewer words, the last digits of a phone, or another filter.',
    deleted: {
      title: 'Recently deleted',
      subtitle: 'Kept for {{dayCount}} days',
      restore: 'Restore',
      restored: 'Order #{{number}} restored',
      daysLeft_one: 'Gone in {{count}} day',
      daysLeft_other: 'Gone in {{count}} days',
      emptyTitle: 'No deleted orders',
      emptyMessage:
        'A deleted order waits here for {{dayCount}} days, then is removed with its photos.',
    },
  },
  vi: {
    title: 'Tìm đơn',
    placeholder: 'Tên, điện thoại, số đơn…',
    unpaid: 'Chưa thu đủ',
    noMatchTitle: 'Không thấy đơn nào',
    noMatchMessage: 'Thử gõ ít chữ hơn, gõ vài số cuối điện thoại hoặc đổi bộ lọc.',
    deleted: {
      title: 'Đã xóa gần đây',
      subtitle: 'Giữ trong {{dayCount}} ngày',
      restore: 'Khôi phục',
      restored: 'Đã khôi phục đơn #{{number}}',
      daysLeft_other: 'Xóa hẳn sau {{count}} ngày',
      emptyTitle: 'Không có đơn nào bị xóa',
      emptyMessage: 'Đơn bị xóa nằm ở đây {{dayCount}} ngày, sau đó sẽ bị xóa hẳn cùng với ảnh.',
    },
  },
});
