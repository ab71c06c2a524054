import { connect } from 'node:net';
import { createInterface } from 'node:readline';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { fetchLatestCode, startSmtpSink, type SmtpSink } from './smtp-sink.ts';

const onCode = vi.fn();
let sink: SmtpSink;

beforeEach(async () => {
  onCode.mockClear();
  sink = await startSmtpSink(onCode);
});
afterEach(() => sink.close());

/** Returns the server's reply to the message. */
async function sendMail(recipient: string, body: string): Promise<string> {
  const commands = [
    'HELO localhost',
    'MAIL FROM:<no-reply@example.com>',
    `RCPT TO:<${recipient}>`,
    'DATA',
    `Message-ID: <999999@example.com>\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n${body}\r\n.`,
  ];
  const { hostname, port } = new URL(sink.smtpUrl);
  const socket = connect(Number(port), hostname);
  for await (const reply of createInterface(socket)) {
    const command = commands.shift();
    if (!command) {
      socket.end();
      return reply;
    }
    socket.write(`${command}\r\n`);
  }
  throw new Error('The SMTP sink closed the connection.');
}

it('reports the code from the decoded text', async () => {
  await sendMail('ida@example.com', 'Your code is 012=\r\n345.');
  expect(onCode.mock.calls).toEqual([['ida@example.com', '012345']]);
});

it("returns the recipient's latest code", async () => {
  await sendMail('ida@example.com', '111111');
  await sendMail('ida@example.com', '222222');
  await sendMail('ola@example.com', '333333');
  expect(await fetchLatestCode(sink.inboxUrl, 'ida@example.com')).toBe('222222');
});

it('ignores case and spaces in the address', async () => {
  await sendMail('ida+road@example.com', '111111');
  expect(await fetchLatestCode(sink.inboxUrl, ' Ida+Road@Example.com ')).toBe('111111');
});

it('throws for an address without mail', async () => {
  await expect(fetchLatestCode(sink.inboxUrl, 'ida@example.com')).rejects.toThrow('has no code');
});

it('rejects a message without a code', async () => {
  expect(await sendMail('ida@example.com', '123 456')).toMatch(/^450 .*no six-digit code/);
});
