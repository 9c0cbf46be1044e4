import type { Mail, MailSender } from '../src/mail/mail-sender.js';

/** Records each address's latest sign-in code instead of sending it. */
export class FakeMailSender implements MailSender {
  private readonly latestCodes = new Map<string, string>();

  constructor(private readonly onSend?: (mail: Mail) => void) {}

  send(mail: Mail): Promise<void> {
    const code = /\b\d{6}\b/.exec(mail.text)?.[0];
    if (code) this.latestCodes.set(mail.to, code);
    this.onSend?.(mail);
    return Promise.resolve();
  }

  getLatestCode(email: string): string | undefined {
    return this.latestCodes.get(email);
  }
}
