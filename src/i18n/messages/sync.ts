import { defineMessages } from '../defineMessages';

export const sync = defineMessages({
  en: {
    title: 'iCloud sync',
    toggle: 'Sync with iCloud',
    lastSynced: 'Last synced: {{day}}, {{time}}',
    pendingCount_one: '{{count}} change waiting',
    pendingCount_other: '{{count}} changes waiting',
    syncNow: 'Sync now',
    useAccount: 'Sync with this account',
    view: 'View',
    suffixNote:
      'New orders on this phone end in {{suffix}}, like #128{{suffix}}, so numbers don’t repeat across devices.',
    privacy:
      'Your order book is kept in your own iCloud Drive. Photos download when you open them.',
    failed: 'Couldn’t reach iCloud. Please try again.',
    remove: 'Remove the iCloud copy',
    removeTitle: 'Remove the iCloud copy?',
    removeMessage:
      'Sync turns off, and the orders on this phone stay. Orders and photos that are only in iCloud are lost. Turn sync off on your other devices first, or they will upload their copy again.',
    removeConfirm: 'Remove from iCloud',
    removeNeedsAccount:
      'The copy is in the iCloud account you used before. Sign in to that one to remove it.',
    incomplete: 'Orders and amounts owed are incomplete until it finishes.',
    removed: 'Removed from iCloud',
    foundShop: 'Found in your iCloud',
    adoptShop: 'Open this shop',
    state: {
      off: {
        title: 'Sync is off',
        message:
          'Turn it on to keep the same order book on every iPhone that uses your iCloud account.',
      },
      synced: {
        title: 'Up to date',
        message: 'Changes reach your other devices on their own.',
      },
      first_sync: {
        title: 'First sync in progress',
        message: 'You can keep working. It finishes sooner with Posybook open and online.',
      },
      syncing: { title: 'Syncing', message: 'Your latest changes are on their way.' },
      downloading: {
        title: 'Getting changes from iCloud',
        message: 'They appear here as soon as they have downloaded.',
      },
      uploading: {
        title: 'Waiting to upload',
        message: 'Your changes are saved here, and upload when this phone is online.',
      },
      unreadable_file: {
        title: 'Some changes haven’t arrived',
        message:
          'A file in iCloud is incomplete, and Posybook keeps trying. If this lasts, turn sync off and on again on your other device.',
      },
      newer_format: {
        title: 'Update Posybook',
        message: 'Another device uses a newer version. Update this one to get its changes.',
      },
      other_shop: {
        title: 'iCloud holds a different shop',
        message: 'Its orders have not been added to this phone.',
      },
      storage_full: {
        title: 'iCloud storage is full',
        message:
          'Your changes are saved on this phone. Free up iCloud space in Settings to send them.',
      },
      signed_out: {
        title: 'Signed out of iCloud',
        message: 'Sign in to iCloud in Settings, and allow Posybook to use iCloud Drive.',
      },
      account_changed: {
        title: 'The iCloud account changed',
        message: 'Sync is paused so your orders aren’t sent to someone else’s account.',
      },
      plan_lapsed: {
        title: 'Paused: Pro has ended',
        message: 'Everything on this phone stays. Sync carries on when you renew.',
      },
      failed: {
        title: 'Couldn’t sync',
        message: 'Your orders are safe on this phone. Posybook tries again shortly.',
      },
    },
  },
  vi: {
    title: 'Đồng bộ iCloud',
    toggle: 'Đồng bộ qua iCloud',
    lastSynced: 'Lần cuối: {{day}}, {{time}}',
    pendingCount_other: '{{count}} thay đổi đang chờ',
    syncNow: 'Đồng bộ ngay',
    useAccount: 'Đồng bộ với tài khoản này',
    view: 'Xem',
    suffixNote:
      'Đơn mới trên máy này có thêm chữ {{suffix}}, như #128{{suffix}}, để không trùng số với máy khác.',
    privacy: 'Sổ đơn được lưu trong iCloud Drive của chính bạn. Ảnh chỉ tải về khi bạn mở xem.',
    failed: 'Chưa kết nối được iCloud. Bạn thử lại nhé.',
    remove: 'Xóa bản lưu trên iCloud',
    removeTitle: 'Xóa bản lưu trên iCloud?',
    removeMessage:
      'Đồng bộ sẽ tắt, đơn trên máy này vẫn còn. Đơn và ảnh chỉ có trên iCloud sẽ mất. Hãy tắt đồng bộ trên các máy khác trước, nếu không các máy đó sẽ tải lên lại.',
    removeConfirm: 'Xóa khỏi iCloud',
    removeNeedsAccount:
      'Bản lưu nằm trong tài khoản iCloud trước đây. Hãy đăng nhập lại tài khoản đó để xóa.',
    incomplete: 'Đơn và công nợ chưa đầy đủ cho đến khi xong.',
    removed: 'Đã xóa khỏi iCloud',
    foundShop: 'Tìm thấy trong iCloud của bạn',
    adoptShop: 'Mở tiệm này',
    state: {
      off: {
        title: 'Chưa bật đồng bộ',
        message: 'Bật lên để dùng chung một sổ đơn trên mọi iPhone có cùng tài khoản iCloud.',
      },
      synced: {
        title: 'Đã đồng bộ xong',
        message: 'Mọi thay đổi sẽ tự cập nhật sang các máy khác.',
      },
      first_sync: {
        title: 'Đang đồng bộ lần đầu',
        message: 'Bạn cứ dùng bình thường. Để Posybook mở và có mạng thì sẽ xong nhanh hơn.',
      },
      syncing: { title: 'Đang đồng bộ', message: 'Các thay đổi mới nhất đang được gửi đi.' },
      downloading: {
        title: 'Đang nhận thay đổi từ iCloud',
        message: 'Tải xong là bạn thấy ngay trên máy này.',
      },
      uploading: {
        title: 'Đang chờ tải lên',
        message: 'Thay đổi đã lưu trên máy và sẽ được tải lên khi có mạng.',
      },
      unreadable_file: {
        title: 'Một số thay đổi chưa về tới',
        message:
          'Có tệp trên iCloud chưa đầy đủ, Posybook sẽ tiếp tục thử. Nếu kéo dài, hãy tắt rồi bật lại đồng bộ trên máy kia.',
      },
      newer_format: {
        title: 'Hãy cập nhật Posybook',
        message: 'Máy khác đang dùng bản mới hơn. Cập nhật máy này để nhận thay đổi từ máy đó.',
      },
      other_shop: {
        title: 'iCloud đang lưu một tiệm khác',
        message: 'Đơn của tiệm đó chưa được thêm vào máy này.',
      },
      storage_full: {
        title: 'iCloud đã đầy',
        message:
          'Thay đổi vẫn được lưu trên máy. Hãy dọn bớt dung lượng iCloud trong Cài đặt để gửi đi.',
      },
      signed_out: {
        title: 'Chưa đăng nhập iCloud',
        message: 'Hãy đăng nhập iCloud trong Cài đặt và cho phép Posybook dùng iCloud Drive.',
      },
      account_changed: {
        title: 'Tài khoản iCloud đã thay đổi',
        message: 'Đồng bộ tạm dừng để đơn của tiệm không bị gửi sang tài khoản người khác.',
      },
      plan_lapsed: {
        title: 'Tạm dừng: gói Pro đã hết',
        message: 'Dữ liệu trên máy vẫn còn nguyên. Gia hạn là đồng bộ chạy tiếp.',
      },
      failed: {
        title: 'Chưa đồng bộ được',
        message: 'Đơn trên máy vẫn còn nguyên. Lát nữa Posybook sẽ thử lại.',
      },
    },
  },
});
