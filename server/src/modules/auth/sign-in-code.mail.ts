import type { Mail } from '../../mail/mail-sender.js';
import { templates } from '../../pages/templates.js';

export function createCodeMail(email: string, code: string, lifetimeMinutes: number): Mail {
  const lifetimeNote = `It works once, for the next ${lifetimeMinutes} minutes.`;
  const ignoreNote = "If you didn't ask for it, you can ignore this e-mail.";
  return {
    to: email,
    subject: `${code} is your Pleat code`,
    text: [`Your Pleat code is ${code}.`, lifetimeNote, ignoreNote].join('\n\n'),
    html: templates.render('mail/sign-in-code', { code, lifetimeNote, ignoreNote }),
  };
}
