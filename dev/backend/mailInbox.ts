import {createServer} from 'node:http';
import escapeHtml from 'escape-html';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {listenOnLoopback} from './network';
import {waitUntil} from './waitUntil';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Page that shows the received messages. */
  inboxUrl: string;
  stop(): void;
}

interface MailInboxOptions {
  httpPort?: number;
  smtpPort?: number;
  onMessage?: (message: MailMessage) => void;
}

function renderInboxPage(messages: MailMessage[]): string {
  const entries = messages.map(
    (message, index) => `<details${index === messages.length - 1 ? ' open' : ''}>
      <summary><b>${escapeHtml(message.subject)}</b> to ${escapeHtml(message.to)}</summary>
      <iframe sandbox="allow-popups" title="Message" srcdoc="${escapeHtml(message.html)}"></iframe>
    </details>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Tramo dev inbox</title>
    <style>
      body { font: 16px system-ui; max-width: 720px; margin: 32px auto; padding: 0 16px }
      summary { padding: 12px 0; border-top: 1px solid #ccc; cursor: pointer }
      iframe { width: 100%; height: 560px; border: 0 }
    </style>
    <h1>Tramo dev inbox</h1>${entries.reverse().join('') || '<p>No mail yet.</p>'}`;
}

/** Starts a fake SMTP server that keeps messages in memory and serves them over HTTP. */
export async function startMailInbox(options: MailInboxOptions = {}): Promise<MailInbox> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        for (const {address} of session.envelope.rcptTo) {
          const message = {to: address, subject, text, html: html || ''};
          messages.push(message);
          options.onMessage?.(message);
        }
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', error => console.warn(`SMTP connection failed: ${error.message}`));

  // No idle timeout, which under load can close a socket just as a client reuses it.
  const httpServer = createServer({keepAliveTimeout: 0}, (request, response) => {
    const recipient = new URL(request.url ?? '/', 'http://localhost').searchParams.get('to');
    if (recipient) {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages.filter(message => message.to === recipient)));
    } else {
      response.setHeader('Content-Type', 'text/html');
      response.end(renderInboxPage(messages));
    }
  });

  const httpPort = await listenOnLoopback(httpServer, options.httpPort);
  const smtpPort = await listenOnLoopback(smtpServer.server, options.smtpPort);
  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    inboxUrl: `http://127.0.0.1:${httpPort}`,
    stop() {
      smtpServer.close();
      httpServer.close().closeAllConnections();
    },
  };
}

/** Lists the messages sent to `email`, oldest first. */
export async function listMail(inboxUrl: string, email: string): Promise<MailMessage[]> {
  const response = await fetch(`${inboxUrl}/?to=${encodeURIComponent(email)}`);
  return (await response.json()) as MailMessage[];
}

/** Runs `requestCode` and returns the sign-in code and message that it causes. */
export async function receiveSignInCode(
  inboxUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<{code: string; message: MailMessage}> {
  const previousCount = (await listMail(inboxUrl, email)).length;
  await requestCode();
  return waitUntil(`a sign-in code reaches ${email}`, async () => {
    for (const message of (await listMail(inboxUrl, email)).slice(previousCount)) {
      const code = message.subject.match(/\b\d{6}\b/)?.[0];
      if (code) {
        return {code, message};
      }
    }
  });
}
