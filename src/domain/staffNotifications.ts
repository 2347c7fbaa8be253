import type { Language } from './language';
import type { ProgressStatus } from './status';

const ENGLISH_TEMPLATES = {
  status_changed: '{actor} moved order #{number} to {status}',
  sample_photo_added: '{actor} added a sample photo to order #{number}',
  finished_photo_added: '{actor} added a finished photo to order #{number}',
  delivery_photo_added: '{actor} added a delivery photo to order #{number}',
  invoice_sent: '{actor} sent the invoice for order #{number}',
  job_assigned: '{actor} assigned order #{number} to you',
  job_unassigned: 'Order #{number} is no longer assigned to you',
  job_updated: '{actor} updated order #{number}',
  amount_changed: '{actor} changed the amount to collect for order #{number}',
  job_cancelled: '{actor} cancelled order #{number}',
  job_reopened: '{actor} reopened order #{number}',
  staff_joined: '{actor} joined your shop',
  staff_left: '{actor} left your shop',
};

export type NotificationTemplate = keyof typeof ENGLISH_TEMPLATES;

const TEMPLATES: Record<Language, Record<NotificationTemplate, string>> = {
  en: ENGLISH_TEMPLATES,
  vi: {
    status_changed: '{actor} đã chuyển đơn #{number} sang {status}',
    sample_photo_added: '{actor} đã thêm ảnh mẫu vào đơn #{number}',
    finished_photo_added: '{actor} đã thêm ảnh thành phẩm vào đơn #{number}',
    delivery_photo_added: '{actor} đã thêm ảnh giao hoa vào đơn #{number}',
    invoice_sent: '{actor} đã gửi phiếu thanh toán của đơn #{number}',
    job_assigned: '{actor} đã phân công đơn #{number} cho bạn',
    job_unassigned: 'Bạn không còn phụ trách đơn #{number}',
    job_updated: '{actor} đã sửa đơn #{number}',
    amount_changed: '{actor} đã đổi số tiền cần thu của đơn #{number}',
    job_cancelled: '{actor} đã hủy đơn #{number}',
    job_reopened: '{actor} đã mở lại đơn #{number}',
    staff_joined: '{actor} đã tham gia tiệm của bạn',
    staff_left: '{actor} đã rời tiệm của bạn',
  },
};

type StatusLabel = ProgressStatus | 'ready_for_pickup';

const STATUS_LABELS: Record<Language, Record<StatusLabel, string>> = {
  en: {
    new: 'New',
    in_progress: 'In progress',
    awaiting_approval: 'Awaiting approval',
    delivering: 'Delivering',
    delivered: 'Delivered',
    ready_for_pickup: 'Ready for pickup',
  },
  vi: {
    new: 'Mới',
    in_progress: 'Đang làm',
    awaiting_approval: 'Chờ duyệt',
    delivering: 'Đang giao',
    delivered: 'Đã giao',
    ready_for_pickup: 'Chờ khách lấy',
  },
};

export interface NotificationParams {
  /** The staff member's name, or the shop's name when the owner acted. */
  actor: string;
  orderId?: string;
  number?: string;
  status?: StatusLabel;
}

export function renderNotification(
  template: NotificationTemplate,
  params: NotificationParams,
  language: Language,
): string {
  const values: Record<string, string | undefined> = {
    actor: params.actor,
    number: params.number,
    status: params.status && STATUS_LABELS[language][params.status],
  };
  return TEMPLATES[language][template].replace(
    /\{(\w+)\}/g,
    (_placeholder, name: string) => values[name] ?? '',
  );
}
