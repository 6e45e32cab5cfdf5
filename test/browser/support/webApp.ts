import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { runExpo } from '../../../dev/launch/expo';

/** `WEB_URL` names an app that is already running, such as that of `npm run dev`. */
export const getWebUrl = () => new URL(process.env.WEB_URL || process.env.EXPORTED_WEB_URL).origin;

/** Exports the app and serves it, unless `WEB_URL` is set. Resolves with a function that stops it. */
export default async function serveWebApp() {
  if (process.env.WEB_URL) return async () => {};

  const folder = await mkdtemp(join(tmpdir(), 'farhail-web-'));
  const expo = runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', folder]);
  if (!(await expo.succeeded)) throw new Error('The app does not build for the web.');

  const server = express().use(express.static(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.EXPORTED_WEB_URL = `http://127.0.0.1:${server.address().port}`;

  return async () => {
    server.close();
    await rm(folder, { recursive: true, force: true });
  };
}
