import type { Mailer, MailMessage } from '../../server/src/auth/mailer';

/** Keeps the last sign-in code of each address instead of sending it. */
export class FakeMailer implements Mailer {
  readonly codesByEmail = new Map<string, string>();

  constructor(private readonly log: (line: string) => void) {}

  async send({ to, subject }: MailMessage): Promise<void> {
    const code = /\d{6}/.exec(subject)?.[0];
    if (code) this.codesByEmail.set(to, code);
    this.log(`Email to ${to}: ${subject}`);
  }
}
