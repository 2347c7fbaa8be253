import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About and privacy',
    appName: 'Posybook',
    version: 'Version {{version}}',
    introduction:
      'Your orders, customers and photos are kept on this phone. You need no account, and there are no ads.',
    topicsTitle: 'What leaves this phone',
    analytics: 'Anonymous analytics',
    analyticsHint: 'Usage counts and crash reports, never order content',
    topics: {
      sharing: {
        title: 'What you share',
        condition: 'Only when you share or print',
        text: 'Invoices, messages, lists, Excel files and backups go to the app or printer that you choose. A backup holds your whole order book and has no password. Calling or messaging passes that number to the other app.',
      },
      staff: {
        title: 'Staff',
        condition: 'Only after you sign in for staff',
        text: 'Posybook’s server stores your email and language, the shop’s name, phone and currency, the date your Pro plan ends, and each staff member’s email, name and permissions.\n\nFor assigned orders only, it stores the number, status, pickup or delivery, due time, customer’s name, recipient’s name and phone, address, card message, note, products, quantities, flowers, photos, the amount to collect, and who did what. For a pickup, or with no recipient, the customer’s phone goes too.\n\nPrices, payments and bank details are sent only for staff who may send invoices.',
      },
      sync: {
        title: 'iCloud sync',
        condition: 'Only after you turn it on',
        text: 'Your whole order book, with its photos, shop details and bank details, is copied to your own iCloud account. It doesn’t pass through Posybook’s server.',
      },
      analytics: {
        title: 'Anonymous analytics',
        condition: 'Off until you turn it on',
        text: 'Posybook’s server receives how often each screen and action was used, the app’s version, and whether the phone runs iOS or Android. After a crash it also receives the type of error and where in the code it happened, never the error’s text.\n\nNo name, phone number, amount, account or device ID is sent. The server sees your internet address and uses it only to limit requests. Turning this off deletes whatever hasn’t been sent.',
      },
      recognition: {
        title: 'Screenshot and flower scanning',
        condition: 'Built with Google’s ML Kit',
        text: 'Images are read on this phone. Neither they nor the text in them is uploaded.\n\nML Kit sends Google its own metrics: the phone’s model and system version, the app’s name and version, an installation ID, and how fast and how successfully it ran. The analytics switch doesn’t control this.',
      },
      purchases: {
        title: 'Pro purchases',
        condition: 'Handled by Apple',
        text: 'The App Store provides prices, takes payment and confirms your plan. Posybook never sees your card or Apple Account, and Apple gets no orders this way.',
      },
      iosBackup: {
        title: 'iPhone backups',
        condition: 'Follows your iPhone’s settings',
        text: 'If you back up your iPhone to iCloud or a computer, that backup includes Posybook’s data.',
      },
      androidBackup: {
        title: 'Phone backups',
        condition: 'Only when you change phones',
        text: 'Posybook’s data is kept out of Google’s cloud backup. A direct transfer to a new phone includes it.',
      },
    },
    crash: {
      title: 'Something went wrong',
      message: 'Posybook hit a problem on this screen. Your saved orders are safe.',
      action: 'Restart Posybook',
    },
  },
  vi: {
    title: 'Giới thiệu và riêng tư',
    appName: 'Posybook',
    version: 'Phiên bản {{version}}',
    introduction:
      'Đơn hàng, khách và ảnh của tiệm được lưu ngay trên máy này. Không cần tài khoản, không quảng cáo.',
    topicsTitle: 'Những gì được gửi khỏi máy',
    analytics: 'Thống kê ẩn danh',
    analyticsHint: 'Số lượt dùng và báo lỗi, không có nội dung đơn',
    topics: {
      sharing: {
        title: 'Những gì bạn chia sẻ',
        condition: 'Chỉ khi bạn chia sẻ hoặc in',
        text: 'Phiếu thanh toán, tin nhắn, danh sách, tệp Excel và bản sao lưu được gửi tới ứng dụng hoặc máy in bạn chọn. Bản sao lưu chứa toàn bộ sổ đơn và không có mật khẩu. Khi gọi hoặc nhắn tin, số điện thoại đó được chuyển sang ứng dụng kia.',
      },
      staff: {
        title: 'Nhân viên',
        condition: 'Chỉ sau khi bạn đăng nhập',
        text: 'Máy chủ Posybook lưu email và ngôn ngữ của bạn, tên, số điện thoại và tiền tệ của tiệm, ngày hết hạn Pro, cùng email, tên và quyền của từng nhân viên.\n\nRiêng với đơn đã giao cho nhân viên, máy chủ lưu mã đơn, trạng thái, cách nhận, giờ giao, tên khách, tên và số điện thoại người nhận, địa chỉ, lời thiệp, ghi chú, sản phẩm, số lượng, loại hoa, ảnh, số tiền cần thu và ai đã làm gì. Với đơn lấy tại tiệm hoặc không có người nhận, số điện thoại của khách cũng được gửi.\n\nGiá, các khoản đã thu và tài khoản ngân hàng chỉ được gửi cho nhân viên có quyền gửi phiếu thanh toán.',
      },
      sync: {
        title: 'Đồng bộ iCloud',
        condition: 'Chỉ sau khi bạn bật',
        text: 'Toàn bộ sổ đơn, kèm ảnh, thông tin tiệm và tài khoản ngân hàng, được chép lên iCloud của chính bạn. Dữ liệu không đi qua máy chủ Posybook.',
      },
      analytics: {
        title: 'Thống kê ẩn danh',
        condition: 'Luôn tắt cho đến khi bạn bật',
        text: 'Máy chủ Posybook nhận số lần dùng từng màn hình và thao tác, phiên bản ứng dụng, và máy chạy iOS hay Android. Khi có lỗi, máy chủ nhận thêm loại lỗi và vị trí lỗi trong mã, không nhận nội dung thông báo lỗi.\n\nKhông có tên, số điện thoại, số tiền, tài khoản hay mã thiết bị nào được gửi. Máy chủ thấy địa chỉ IP của bạn và chỉ dùng để giới hạn số lần gửi. Khi bạn tắt, mọi thứ chưa gửi sẽ bị xóa.',
      },
      recognition: {
        title: 'Quét tin nhắn và nhận diện hoa',
        condition: 'Dùng ML Kit của Google',
        text: 'Ảnh được đọc ngay trên máy. Ảnh và chữ trong ảnh không bị tải lên đâu cả.\n\nML Kit tự gửi cho Google số liệu của nó: mẫu máy và phiên bản hệ điều hành, tên và phiên bản ứng dụng, một mã cài đặt, tốc độ xử lý và mã lỗi. Công tắc Thống kê ẩn danh không tắt được phần này.',
      },
      purchases: {
        title: 'Mua gói Pro',
        condition: 'Do Apple xử lý',
        text: 'App Store báo giá, thu tiền và xác nhận gói của bạn. Posybook không thấy thẻ hay Tài khoản Apple của bạn, và Apple không nhận đơn hàng nào qua việc này.',
      },
      iosBackup: {
        title: 'Bản sao lưu iPhone',
        condition: 'Theo cài đặt của iPhone',
        text: 'Nếu bạn sao lưu iPhone lên iCloud hoặc máy tính, bản sao lưu đó có cả dữ liệu Posybook.',
      },
      androidBackup: {
        title: 'Bản sao lưu điện thoại',
        condition: 'Chỉ khi bạn đổi máy',
        text: 'Dữ liệu Posybook không nằm trong bản sao lưu đám mây của Google. Khi chuyển trực tiếp sang máy mới, dữ liệu sẽ đi theo.',
      },
    },
    crash: {
      title: 'Có lỗi xảy ra',
      message: 'Posybook gặp trục trặc ở màn hình này. Các đơn đã lưu vẫn còn nguyên.',
      action: 'Mở lại Posybook',
    },
  },
});
