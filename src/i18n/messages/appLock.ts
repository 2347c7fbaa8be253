import { defineMessages } from '../defineMessages';

export const appLock = defineMessages({
  en: {
    lockedTitle: 'Posybook is locked',
    lockedMessage: 'Unlock with your face, fingerprint or phone passcode.',
    deniedMessage: 'Still locked. Tap Unlock to try again. Your phone’s passcode works too.',
    unlock: 'Unlock',
    continue: 'Continue',
    unlockPrompt: 'Unlock your order book',
    turnOnPrompt: 'Turn on app lock',
    turnOffPrompt: 'Turn off app lock',
    hint: 'Face, fingerprint or passcode at every opening',
    pausedHint: 'Paused until you renew Pro',
    noBiometrics: 'Set up face or fingerprint unlock in your phone’s settings first',
    notChanged: 'Not confirmed, so app lock is unchanged.',
    paused: {
      title: 'App lock is now paused',
      message:
        'Your Pro plan has ended, so Posybook will open without asking. The lock comes back when you renew. All your orders are still here.',
    },
    turnedOff: {
      title: 'App lock is now off',
      message:
        'This phone no longer has a passcode. Set one, then turn app lock on again in Settings.',
    },
  },
  vi: {
    lockedTitle: 'Posybook đang khóa',
    lockedMessage: 'Mở bằng khuôn mặt, vân tay hoặc mật mã của máy.',
    deniedMessage: 'Chưa mở được. Bấm Mở khóa để thử lại. Bạn cũng có thể dùng mật mã của máy.',
    unlock: 'Mở khóa',
    continue: 'Tiếp tục',
    unlockPrompt: 'Mở khóa sổ đơn',
    turnOnPrompt: 'Bật khóa ứng dụng',
    turnOffPrompt: 'Tắt khóa ứng dụng',
    hint: 'Hỏi khuôn mặt, vân tay hoặc mật mã mỗi lần mở',
    pausedHint: 'Tạm dừng đến khi gia hạn Pro',
    noBiometrics: 'Hãy cài khuôn mặt hoặc vân tay trong Cài đặt của máy trước',
    notChanged: 'Chưa xác nhận được nên khóa ứng dụng giữ nguyên.',
    paused: {
      title: 'Khóa ứng dụng đã tạm dừng',
      message:
        'Gói Pro đã hết hạn nên Posybook sẽ mở mà không hỏi nữa. Khóa tự bật lại khi bạn gia hạn. Đơn hàng vẫn còn nguyên.',
    },
    turnedOff: {
      title: 'Khóa ứng dụng đã tắt',
      message: 'Máy này không còn mật mã. Hãy đặt mật mã, rồi bật lại khóa ứng dụng trong Cài đặt.',
    },
  },
});
