import { expect, it } from 'vitest';
import { createCodeMail } from './sign-in-code.mail.js';

it.for(['subject', 'text', 'html'] as const)(
  'keeps the leading zeros of the code in %s',
  (part) => {
    expect(createCodeMail('owner@pleat.test', '004217', 10)[part]).toContain('004217');
  },
);
