import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, onTestFinished } from 'vitest';
import { it } from '../../test/fixtures.js';
import { getPort } from '../../test/get-port.js';
import { MINUTE_MS } from '../units.js';
import { SmtpMailSender } from './smtp-mail-sender.js';

async function createSenderWithLocalServer(
  options: SMTPServerOptions,
  timeoutMs = MINUTE_MS,
): Promise<SmtpMailSender> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => smtpServer.close());
  const url = `smtp://127.0.0.1:${getPort(socketServer)}`;
  return new SmtpMailSender({ url, from: 'Pleat <sign-in@pleat.test>', timeoutMs });
}

describe('SmtpMailSender', () => {
  it('delivers the sign-in code over SMTP', async ({ startServer }) => {
    let message = '';
    const mailSender = await createSenderWithLocalServer({
      onData(stream, _session, accept) {
        void text(stream).then((content) => {
          message = content;
          accept();
        });
      },
    });
    const server = await startServer({ mailSender });

    await server.anonymous.post('/auth/code').send({ email: 'owner@pleat.test' }).expect(204);

    expect(message).toMatch(
      /From: Pleat <sign-in@pleat.test>.*To: owner@pleat.test.*Subject: \d{6} is your Pleat code/s,
    );
  });

  it.for<[string, SMTPServerOptions]>([
    ['never greets', { onConnect: () => undefined }],
    ['never acknowledges the message', { onData: (stream) => stream.resume() }],
    [
      'rejects the recipient',
      { onRcptTo: (_address, _session, reject) => reject(new Error('unknown recipient')) },
    ],
  ])('returns 503 mail_unavailable when the server %s', async ([, options], { startServer }) => {
    const server = await startServer({
      mailSender: await createSenderWithLocalServer(options, 500),
    });

    const response = await server.anonymous.post('/auth/code').send({ email: 'owner@pleat.test' });

    expect(response.body).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });
});
