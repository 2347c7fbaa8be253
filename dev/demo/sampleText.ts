/** All people and phone numbers are invented. */
import type { Language } from '../../src/domain/language';
import type { Random } from './random';

const FAMILY_NAMES = 'Nguyễn Trần Lê Phạm Hoàng Huỳnh Võ Phan Vũ Đặng Bùi Đỗ Hồ Ngô Dương Lý'.split(
  ' ',
);
const GIVEN_NAMES = (
  'Minh Khoa,Bảo Ngọc,Quốc Anh,Mai Chi,Thanh Tâm,Gia Hân,Đức Huy,Phương Thảo,Hoàng Nam,Kim Oanh,' +
  'Tuấn Kiệt,Thùy Linh,Hải Yến,Văn Dũng,Ngọc Trâm,Anh Thư,Hữu Phước,Diễm My,Thành Đạt,Khánh Vy,' +
  'Thị Hương,Quang Vinh,Mỹ Duyên,Nhật Minh,Tuyết Nhung,Trọng Nghĩa,Bích Phượng,Thiên Ân,Lan Anh,' +
  'Xuân Trường,Hồng Nhung,Chí Thanh,Thu Trang,Việt Hùng,Quỳnh Như,Đình Phong,Cẩm Tú,Thái Sơn'
).split(',');
const RECIPIENT_NAMES =
  'Cô Lan,Chị Yến,Anh Dũng,Bác Hòa,Chị Thảo,Em Vy,Cô Hạnh,Chị Ngân,Anh Tuấn,Bà Tư'.split(',');
const MOBILE_PREFIXES = ['090', '091', '093', '097', '098', '086', '038', '077'];
const STREETS = [
  'Lê Lợi, Bến Thành',
  'Pasteur, Sài Gòn',
  'Võ Văn Tần, Xuân Hòa',
  'Hai Bà Trưng, Tân Định',
  'Phan Xích Long, Cầu Kiệu',
  'Nguyễn Thị Thập, Tân Hưng',
  'Xuân Thủy, An Khánh',
  'Trần Hưng Đạo, Chợ Quán',
  'Nguyễn Văn Trỗi, Phú Nhuận',
  'Điện Biên Phủ, Gia Định',
  'Sư Vạn Hạnh, Hòa Hưng',
  'Hoàng Diệu, Khánh Hội',
];

export const CARD_MESSAGES = [
  'Chúc mừng sinh nhật! Luôn vui vẻ và hạnh phúc nhé.',
  'Chúc mẹ luôn mạnh khỏe. Con yêu mẹ!',
  'Cảm ơn vì đã luôn ở bên.',
  'Chúc mừng và chúc thật nhiều thành công!',
  'Mong một ngày thật nhiều niềm vui.',
];

export const ORDER_NOTES: readonly Record<Language, string>[] = [
  { en: 'Call before arriving', vi: 'Gọi trước khi giao' },
  { en: 'Kraft paper, no glitter', vi: 'Gói giấy kraft, không kim tuyến' },
  { en: 'A surprise, so do not name the sender', vi: 'Quà bất ngờ, đừng nói tên người gửi' },
  { en: 'Send a photo before it leaves', vi: 'Gửi ảnh trước khi giao' },
];

export const FEEDBACK_TEXTS = ['Hoa tươi, giao đúng giờ.', 'Bó hoa đẹp hơn cả ảnh mẫu!'];

export function createCustomerName(random: Random): string {
  return `${random.pickItem(FAMILY_NAMES, 1.5)} ${random.pickItem(GIVEN_NAMES)}`;
}

export function createRecipientName(random: Random): string {
  return random.pickItem(RECIPIENT_NAMES);
}

/** Each `index` below 8,000,000 gets a different number, since 4,944,271 is coprime to that. */
export function createPhone(random: Random, index: number): string {
  const subscriberNumber = 2_000_000 + (((index + 1) * 4_944_271) % 8_000_000);
  return `${random.pickItem(MOBILE_PREFIXES)}${subscriberNumber}`;
}

export function createAddress(random: Random): string {
  return `${random.nextInteger(2, 240)} ${random.pickItem(STREETS)}`;
}
