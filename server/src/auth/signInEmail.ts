import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../src/api/auth/auth.types';
import type { Language } from '../../../src/domain/language';
import type { MailMessage } from './mailer';

export function createSignInEmail(to: string, code: string, language: Language): MailMessage {
  const minutes = SIGN_IN_CODE_LIFETIME_MINUTES;
  const texts = {
    en: {
      subject: `${code} is your Posybook sign-in code`,
      paragraphs: [
        `Your Posybook sign-in code is ${code}.`,
        `It works once, within ${minutes} minutes. Don’t share it with anyone.`,
        'If you didn’t ask for a code, you can ignore this email.',
      ],
    },
    vi: {
      subject: `${code} là mã đăng nhập Posybook của bạn`,
      paragraphs: [
        `Mã đăng nhập Posybook của bạn là ${code}.`,
        `Mã chỉ dùng được một lần, trong ${minutes} phút. Đừng đưa mã này cho ai.`,
        'Nếu bạn không yêu cầu mã, hãy bỏ qua email này.',
      ],
    },
  }[language];
  return { to, subject: texts.subject, text: texts.paragraphs.join('\n\n') };
}
