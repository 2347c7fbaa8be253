import { defineMessages } from '../defineMessages';

export const backup = defineMessages({
  en: {
    title: 'Backup and restore',
    never: 'No backup yet',
    lastToday: 'Last backup today',
    lastDaysAgo_one: 'Last backup yesterday',
    lastDaysAgo_other: 'Last backup {{count}} days ago',
    explanation: 'One file holds your whole order book. Keep it somewhere other than this phone.',
    contents: 'In the backup',
    orders: 'Orders',
    customers: 'Customers',
    payments: 'Payments',
    photos: 'Photos',
    includePhotos: 'Include photos',
    includePhotosHint: 'Those on this phone. Makes a much larger file.',
    privacy: 'The file has no password. Anyone who has it can read your customers’ details.',
    start: 'Back up now',
    creating: 'Making the backup',
    keepOpen: 'Keep Posybook open until this finishes.',
    failed: 'Couldn’t make the backup. Check that the phone has free space, then try again.',
    tooLarge: 'The backup would be over {{size}} GB. Turn off “Include photos” and try again.',
    promptMessage: 'If this phone is lost, recent orders and debts go with it.',
    promptAction: 'Back up',
    restore: {
      entry: 'Restore from a backup',
      title: 'Restore',
      introTitle: 'Bring your order book back',
      introMessage:
        'Choose a Posybook backup file. You will see what it holds before anything changes.',
      choose: 'Choose a backup file',
      chooseAnother: 'Choose another file',
      checking: 'Checking the backup',
      madeAt: 'Backed up {{time}}',
      mergeNote:
        'Restoring adds what is missing here. Anything newer on this phone stays as it is.',
      confirm: 'Restore this backup',
      combine: 'Combine and restore',
      restoring: 'Restoring your order book',
      done: 'Backup restored',
      nothingNew: 'This phone already has everything in that backup',
      failed:
        'Couldn’t restore, and nothing was changed. Check the phone’s free space, then try again.',
      unchanged: 'Nothing on this phone was changed.',
    },
    otherShop: {
      title: 'This is a different shop',
      message:
        'Combining keeps the orders and customers of both shops and uses the name and bank details of “{{name}}”. Some order numbers may appear twice.',
      currencyMessage:
        '“{{name}}” uses {{currency}}, and the orders on this phone use another currency, so the two can’t be combined.',
      combine: 'Combine the shops',
      confirmTitle: 'Combine with “{{name}}”?',
      irreversible: 'The two order books can’t be separated afterwards.',
    },
    refusal: {
      not_a_backup: {
        title: 'This isn’t a Posybook backup',
        message: 'Look for a .zip file whose name starts with “Posybook”.',
      },
      truncated: {
        title: 'The file is incomplete',
        message: 'It may not have finished downloading. Download it again.',
      },
      corrupt: {
        title: 'The file is damaged',
        message: 'Try another copy of it, or an earlier backup.',
      },
      newer_format: {
        title: 'This backup needs a newer Posybook',
        message: 'Update the app, then choose the file again.',
      },
      too_large: {
        title: 'The file is too large',
        message: 'A backup can hold up to {{size}} GB once unpacked.',
      },
      unsafe_path: {
        title: 'The file isn’t safe to open',
        message: 'It tries to put files outside the backup. Use a copy made by Posybook.',
      },
      unreadable: {
        title: 'Couldn’t open the file',
        message: 'Save it to this phone and check the free space, then try again.',
      },
    },
  },
  vi: {
    title: 'Sao lưu và khôi phục',
    never: 'Chưa sao lưu lần nào',
    lastToday: 'Đã sao lưu hôm nay',
    lastDaysAgo_other: 'Đã sao lưu {{count}} ngày trước',
    explanation: 'Cả sổ đơn nằm gọn trong một tệp. Hãy cất tệp ở nơi khác ngoài máy này.',
    contents: 'Bản sao lưu gồm',
    orders: 'Đơn hàng',
    customers: 'Khách hàng',
    payments: 'Lần thu tiền',
    photos: 'Ảnh',
    includePhotos: 'Kèm theo ảnh',
    includePhotosHint: 'Ảnh đang có trên máy. Tệp sẽ nặng hơn nhiều.',
    privacy: 'Tệp không có mật khẩu. Ai có tệp đều xem được thông tin khách của tiệm.',
    start: 'Sao lưu ngay',
    creating: 'Đang sao lưu',
    keepOpen: 'Hãy để Posybook mở cho đến khi xong.',
    failed: 'Chưa sao lưu được. Hãy kiểm tra dung lượng trống của máy rồi thử lại.',
    tooLarge: 'Bản sao lưu sẽ vượt quá {{size}} GB. Hãy tắt “Kèm theo ảnh” rồi thử lại.',
    promptMessage: 'Lỡ mất máy là mất luôn đơn và công nợ gần đây.',
    promptAction: 'Sao lưu',
    restore: {
      entry: 'Khôi phục từ bản sao lưu',
      title: 'Khôi phục',
      introTitle: 'Lấy lại sổ đơn của tiệm',
      introMessage: 'Chọn tệp sao lưu của Posybook. Bạn được xem trước nội dung rồi mới khôi phục.',
      choose: 'Chọn tệp sao lưu',
      chooseAnother: 'Chọn tệp khác',
      checking: 'Đang kiểm tra bản sao lưu',
      madeAt: 'Sao lưu {{time}}',
      mergeNote: 'Khôi phục chỉ bổ sung phần còn thiếu. Dữ liệu mới hơn trên máy vẫn giữ nguyên.',
      confirm: 'Khôi phục bản này',
      combine: 'Gộp và khôi phục',
      restoring: 'Đang khôi phục sổ đơn',
      done: 'Đã khôi phục xong',
      nothingNew: 'Máy đã có đủ dữ liệu trong bản sao lưu này',
      failed: 'Chưa khôi phục được, dữ liệu vẫn như cũ. Hãy kiểm tra dung lượng trống rồi thử lại.',
      unchanged: 'Dữ liệu trên máy vẫn như cũ.',
    },
    otherShop: {
      title: 'Đây là sổ của tiệm khác',
      message:
        'Khi gộp, đơn và khách của cả hai tiệm đều được giữ, còn tên tiệm và tài khoản ngân hàng lấy theo “{{name}}”. Một số đơn có thể trùng số.',
      currencyMessage:
        '“{{name}}” dùng {{currency}}, còn đơn trên máy này dùng loại tiền khác nên không gộp được.',
      combine: 'Gộp hai tiệm',
      confirmTitle: 'Gộp với “{{name}}”?',
      irreversible: 'Gộp rồi sẽ không tách hai sổ ra được nữa.',
    },
    refusal: {
      not_a_backup: {
        title: 'Đây không phải bản sao lưu Posybook',
        message: 'Hãy tìm tệp .zip có tên bắt đầu bằng “Posybook”.',
      },
      truncated: {
        title: 'Tệp bị thiếu một phần',
        message: 'Có thể tệp chưa tải xong. Bạn tải lại tệp nhé.',
      },
      corrupt: {
        title: 'Tệp đã bị hỏng',
        message: 'Hãy thử bản khác của tệp này, hoặc bản sao lưu cũ hơn.',
      },
      newer_format: {
        title: 'Cần bản Posybook mới hơn',
        message: 'Hãy cập nhật ứng dụng rồi chọn lại tệp.',
      },
      too_large: {
        title: 'Tệp quá lớn',
        message: 'Bản sao lưu chỉ được tối đa {{size}} GB sau khi giải nén.',
      },
      unsafe_path: {
        title: 'Tệp này không an toàn',
        message: 'Tệp đòi ghi dữ liệu ra ngoài bản sao lưu. Hãy dùng tệp do Posybook tạo.',
      },
      unreadable: {
        title: 'Chưa mở được tệp',
        message: 'Hãy lưu tệp về máy, kiểm tra dung lượng trống rồi thử lại.',
      },
    },
  },
});
