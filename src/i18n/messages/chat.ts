import { defineMessages } from '../defineMessages';

export const chat = defineMessages({
  en: {
    scan: 'Scan screenshot',
    paste: 'Paste message',
    found: 'Found in the chat',
    useAll: 'Use all',
    recipientPhone: 'Recipient {{phone}}',
    seenInPhoto: 'Seen in the sample photo',
    mostUsedFlowers: 'Your most used flowers',
    commonFlowers: 'Common flowers',
  },
  vi: {
    scan: 'Quét ảnh chat',
    paste: 'Dán tin nhắn',
    found: 'Tìm thấy trong tin nhắn',
    useAll: 'Dùng tất cả',
    recipientPhone: 'Người nhận {{phone}}',
    seenInPhoto: 'Hoa trong ảnh mẫu',
    mostUsedFlowers: 'Hoa tiệm hay dùng',
    commonFlowers: 'Hoa thường dùng',
  },
});
