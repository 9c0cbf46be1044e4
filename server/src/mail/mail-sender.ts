export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  /** Rejects when the mail server refuses the mail or does not answer in time. */
  send(mail: Mail): Promise<void>;
}
