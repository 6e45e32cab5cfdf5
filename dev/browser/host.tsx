import { TEST_LOGINS } from '../demo/people';
import { signInAs } from '../demo/signIn';
import type { OpenHost } from '../host';
import { acquireDeviceId } from './deviceId';
import { Frame } from './frame/Frame';
import { openBrowserPhone, type BrowserPhone } from './phone';

declare global {
  interface Window {
    /** Set before the page loads, it replaces the address that `npm run dev` gives. */
    farhailServerUrl?: string;
    /** This tab's phone, for tests and the browser's console. */
    farhailPhone?: BrowserPhone;
  }
}

export const openHost: OpenHost = async (devServerUrl) => {
  if (!isSecureContext) throw new Error('Open Farhail at localhost: only there may a page record.');
  const serverUrl = window.farhailServerUrl ?? devServerUrl;
  const requestedLogin = new URLSearchParams(location.search).get('as');
  const login = TEST_LOGINS.find((name) => name === requestedLogin);

  const phone = await openBrowserPhone(await acquireDeviceId(login ?? 'phone'), serverUrl);
  const { client } = phone.services;
  window.farhailPhone = phone;
  await client.start();
  if (login) {
    // Otherwise a reload would undo a sign-out.
    history.replaceState(null, '', location.pathname);
    if (client.state.getState().phase === 'signedOut')
      await signInAs(login, client, serverUrl).catch(console.error);
  }

  return {
    services: phone.services,
    DevWrapper: ({ children }) => <Frame phone={phone}>{children}</Frame>,
  };
};
