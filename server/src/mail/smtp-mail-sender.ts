import { createTransport } from 'nodemailer';
import type { Mail, MailSender } from './mail-sender.js';

// The app times out a sign-in request after 15 s, so a stalled server must fail before then.
const DEFAULT_TIMEOUT_MS = 6000;
const TIMEOUT_OPTION_NAMES = [
  'dnsTimeout',
  'connectionTimeout',
  'greetingTimeout',
  'socketTimeout',
];

interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

export class SmtpMailSender implements MailSender {
  private readonly transport;

  constructor({ url, from, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpOptions) {
    // With a URL, nodemailer takes its other options from the query string.
    const transportUrl = new URL(url);
    for (const name of TIMEOUT_OPTION_NAMES) transportUrl.searchParams.set(name, String(timeoutMs));
    this.transport = createTransport(transportUrl.href, { from });
  }

  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail);
  }
}
