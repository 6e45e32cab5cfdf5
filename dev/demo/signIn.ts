import { SIGN_IN_CODE } from '@farhail/protocol';
import axios from 'axios';
import { getEmail, type DemoLogin } from './people';

export interface InboxMail {
  to: string;
  text: string;
}

interface AuthClient<Result> {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<Result>;
}

/** The last mail that the dev server sent to an address or, without one, to anyone. */
export async function readInbox(serverUrl: string, to?: string): Promise<InboxMail | null> {
  const { data } = await axios.get<InboxMail | null>(`${serverUrl}/dev/inbox`, { params: { to } });
  return data;
}

export const extractCode = (mail: InboxMail | null): string =>
  new RegExp(`\\b\\d{${SIGN_IN_CODE.digits}}\\b`).exec(mail?.text ?? '')?.[0] ?? '';

/** The ordinary sign-in, with the mailed code read from the dev inbox. */
export async function signInAs<Result>(
  login: DemoLogin,
  authClient: AuthClient<Result>,
  serverUrl: string,
): Promise<Result> {
  const email = getEmail(login);
  await authClient.requestCode(email);
  return authClient.signIn(email, extractCode(await readInbox(serverUrl, email)));
}
