import { defineMessages } from '../defineMessages';

export const status = defineMessages({
  en: {
    name: {
      new: 'New',
      in_progress: 'In progress',
      awaiting_approval: 'Awaiting approval',
      delivering: 'Delivering',
      delivered: 'Delivered',
      cancelled: 'Cancelled',
    },
    shortName: {
      new: 'New',
      in_progress: 'In progress',
      awaiting_approval: 'Approval',
      delivering: 'Delivering',
      delivered: 'Delivered',
    },
    readyForPickup: 'Ready for pickup',
    advance: {
      new: 'Start arranging',
      in_progress: 'Send for approval',
      awaiting_approval: 'Start delivery',
      delivering: 'Mark delivered',
    },
    advancePickup: { awaiting_approval: 'Ready for pickup', delivering: 'Mark picked up' },
    advanceOrder: 'Move order #{{number}} to {{status}}',
    changed: 'Order #{{number}}: {{status}}',
    changedElsewhere: 'This order has already moved on.',
  },
  vi: {
    name: {
      new: 'Mới',
      in_progress: 'Đang làm',
      awaiting_approval: 'Chờ duyệt',
      delivering: 'Đang giao',
      delivered: 'Đã giao',
      cancelled: 'Đã hủy',
    },
    shortName: {
      new: 'Mới',
      in_progress: 'Đang làm',
      awaiting_approval: 'Chờ duyệt',
      delivering: 'Đang giao',
      delivered: 'Đã giao',
    },
    readyForPickup: 'Chờ khách lấy',
    advance: {
      new: 'Bắt đầu làm',
      in_progress: 'Gửi khách duyệt',
      awaiting_approval: 'Bắt đầu giao',
      delivering: 'Đã giao xong',
    },
    advancePickup: { awaiting_approval: 'Chờ khách lấy', delivering: 'Khách đã lấy' },
    advanceOrder: 'Chuyển đơn #{{number}} sang {{status}}',
    changed: 'Đơn #{{number}}: {{status}}',
    changedElsewhere: 'Đơn này vừa được chuyển trạng thái rồi.',
  },
});
