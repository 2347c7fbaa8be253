import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    tagline: 'What to deliver, which flowers to buy and who still owes you.',
    privacy: 'No account needed. Orders stay on this phone.',
    start: 'Set up my shop',
    shopStep: 'Your shop',
    bankStep: 'Bank details',
    shopTitle: 'What is your shop called?',
    shopMessage: 'Customers see this name on their invoices.',
    bankTitle: 'Get paid by QR',
    bankMessage:
      'With your bank details, each invoice carries a VietQR code for the exact amount. You can add them later.',
    next: 'Next',
    skip: 'Skip',
    finish: 'Open my order book',
  },
  vi: {
    tagline: 'Hôm nay giao gì, cần mua hoa nào, ai còn nợ.',
    privacy: 'Không cần tài khoản. Đơn hàng nằm trên máy bạn.',
    start: 'Tạo tiệm của tôi',
    shopStep: 'Tiệm của bạn',
    bankStep: 'Ngân hàng',
    shopTitle: 'Tiệm bạn tên gì?',
    shopMessage: 'Khách sẽ thấy tên này trên phiếu thanh toán.',
    bankTitle: 'Nhận tiền bằng mã QR',
    bankMessage:
      'Có tài khoản ngân hàng, mỗi phiếu thanh toán sẽ kèm mã VietQR đúng số tiền. Bạn có thể thêm sau.',
    next: 'Tiếp',
    skip: 'Để sau',
    finish: 'Mở sổ đơn',
  },
});
