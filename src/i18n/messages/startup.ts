import { defineMessages } from '../defineMessages';

export const startup = defineMessages({
  en: {
    failedTitle: 'Couldn’t open your order book',
    failedMessage:
      'Nothing was changed or deleted. Check that the phone has free space, then try again.',
    newerTitle: 'Update Posybook to continue',
    newerMessage:
      'Your order book was saved by a newer version of the app. It has been left exactly as it is.',
  },
  vi: {
    failedTitle: 'Chưa mở được sổ đơn',
    failedMessage:
      'Dữ liệu không bị sửa hay xóa. Hãy kiểm tra dung lượng trống của máy rồi thử lại.',
    newerTitle: 'Hãy cập nhật Posybook',
    newerMessage:
      'Sổ đơn được lưu bằng phiên bản mới hơn của ứng dụng. Dữ liệu vẫn được giữ nguyên.',
  },
});
