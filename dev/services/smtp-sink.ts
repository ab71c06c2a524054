import { createServer } from 'node:http';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback, parseRequestUrl, sendJson } from './loopback.ts';

export interface SmtpSink {
  smtpUrl: string;
  /** The origin that `fetchLatestCode` reads from. */
  inboxUrl: string;
  close: () => Promise<void>;
}

async function extractCode(message: Readable): Promise<string> {
  const { text } = await PostalMime.parse(await buffer(message));
  const code = text?.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error('The text part of the message has no six-digit code.');
  return code;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Accepts mail on free loopback ports, delivers none, and keeps each recipient's latest code. */
export async function startSmtpSink(
  onCode?: (email: string, code: string) => void,
): Promise<SmtpSink> {
  const codesByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (message, session, callback) => {
      extractCode(message).then((code) => {
        for (const { address } of session.envelope.rcptTo) {
          codesByEmail.set(normalizeEmail(address), code);
          onCode?.(address, code);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const inboxServer = createServer((request, response) => {
    const email = parseRequestUrl(request.url).searchParams.get('email') ?? '';
    const code = codesByEmail.get(normalizeEmail(email));
    sendJson(response, code ? 200 : 404, { code });
  });

  const smtp = await listenOnLoopback(smtpServer.server, 0, 'smtp');
  const inbox = await listenOnLoopback(inboxServer);
  return {
    smtpUrl: smtp.url,
    inboxUrl: inbox.url,
    close: async () => {
      await Promise.all([smtp.close(), inbox.close()]);
    },
  };
}

export async function fetchLatestCode(inboxUrl: string, email: string): Promise<string> {
  const response = await fetch(`${inboxUrl}/code?email=${encodeURIComponent(email)}`);
  if (!response.ok) throw new Error(`The SMTP sink has no code for ${email}.`);
  return ((await response.json()) as { code: string }).code;
}
