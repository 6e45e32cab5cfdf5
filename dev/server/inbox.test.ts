import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readInbox } from '../demo/signIn';
import { createInbox } from './inbox';

const SIGN_IN_MAIL = {
  to: 'ann@example.com',
  subject: 'Your Farhail sign-in code',
  text: 'Your Farhail code is 123456',
};
const REPORT_MAIL = {
  to: 'support@example.com',
  subject: 'Farhail report',
  text: 'Report: 12345678-1234-4234-8234-123456789012\nReason: spam',
};

test('a sign-in mail is printed as its code', async () => {
  const print = vi.fn();
  await createInbox(print).mailer.send(SIGN_IN_MAIL);
  expect(print.mock.calls).toEqual([['Sign-in code for ann@example.com: 123456']]);
});

test('a report mail is printed in full', async () => {
  const print = vi.fn();
  await createInbox(print).mailer.send(REPORT_MAIL);
  expect(print.mock.calls).toEqual([[`Mail to support@example.com:\n${REPORT_MAIL.text}`]]);
});

test('a report mail does not replace the latest sign-in mail', async () => {
  const { mailer, routes } = createInbox(vi.fn());
  const server = express().use(routes).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await mailer.send(SIGN_IN_MAIL);
  await mailer.send(REPORT_MAIL);
  expect(await readInbox(`http://127.0.0.1:${port}`)).toEqual(SIGN_IN_MAIL);
});
