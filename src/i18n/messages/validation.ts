import { defineMessages } from '../defineMessages';

export const validation = defineMessages({
  en: {
    required: 'Please fill this in.',
    textTooLong: 'Too long. The limit is {{maxLength}} characters.',
    integer: 'Enter a whole number from {{minimum}} to {{maximum}}.',
    phone: {
      empty: 'Enter a phone number.',
      invalid_format: 'A phone number has only digits, such as 090 123 4567.',
      too_short: 'Too short. A phone number has 9 to 11 digits.',
      too_long: 'Too long. A phone number has 9 to 11 digits.',
      multiple_numbers: 'This looks like two numbers. Keep just one here.',
    },
    phoneWarning: 'This number may be wrong. You can still save it.',
    money: {
      empty: 'Enter an amount.',
      invalid_format: 'This isn’t an amount. Check the digits, dots and commas.',
      negative: 'The amount can’t be negative.',
      too_large: 'The largest amount is {{maximum}}.',
      ambiguous: 'Which amount do you mean?',
      currency_mismatch: 'This isn’t in your shop’s currency.',
    },
  },
  vi: {
    required: 'Bạn chưa nhập mục này.',
    textTooLong: 'Dài quá. Tối đa {{maxLength}} ký tự.',
    integer: 'Nhập số nguyên từ {{minimum}} đến {{maximum}}.',
    phone: {
      empty: 'Nhập số điện thoại.',
      invalid_format: 'Số điện thoại chỉ gồm chữ số, ví dụ 090 123 4567.',
      too_short: 'Còn thiếu số. Số điện thoại có 9 đến 11 chữ số.',
      too_long: 'Bị dư số. Số điện thoại có 9 đến 11 chữ số.',
      multiple_numbers: 'Hình như đây là hai số. Chỉ giữ lại một số nhé.',
    },
    phoneWarning: 'Số này có thể bị sai. Bạn vẫn lưu được.',
    money: {
      empty: 'Nhập số tiền.',
      invalid_format: 'Chưa đọc được số tiền. Kiểm tra lại chữ số, dấu chấm và dấu phẩy.',
      negative: 'Số tiền không được âm.',
      too_large: 'Số tiền tối đa là {{maximum}}.',
      ambiguous: 'Ý bạn là số nào?',
      currency_mismatch: 'Không đúng loại tiền của tiệm.',
    },
  },
});
