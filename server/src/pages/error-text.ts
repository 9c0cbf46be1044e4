import type { ErrorCode } from '../http/api-error.js';

interface ErrorText {
  title: string;
  message: string;
}

const DEFAULT_TEXT: ErrorText = {
  title: 'Something went wrong',
  message: "It's a problem on our side. Please try again in a moment.",
};

const TEXT_BY_CODE: Partial<Record<ErrorCode, ErrorText>> = {
  invalid_request: { title: "That didn't work", message: 'Check what you entered and try again.' },
  invalid_code: { title: 'Wrong code', message: "That code isn't right, or it has expired." },
  forbidden: {
    title: 'Moderators only',
    message: "This account doesn't have access to the catalog console.",
  },
  form_expired: {
    title: 'This page has expired',
    message: 'Open it again and repeat the last step.',
  },
  not_found: { title: 'Page not found', message: "There's nothing at this address." },
  rate_limited: { title: 'Too many attempts', message: 'Please wait a few minutes and try again.' },
  mail_unavailable: {
    title: 'No e-mail was sent',
    message: "We couldn't send the code. Please try again in a moment.",
  },
};

export function getErrorText(code: ErrorCode): ErrorText {
  return TEXT_BY_CODE[code] ?? DEFAULT_TEXT;
}
