// No path, which Socket.IO would take for the name of a namespace.
const HTTPS_ORIGIN = /^https:\/\/[^\s/?#@]+(?=\/*$)/;

/** The server's address for a release, which carries tokens and talk over HTTPS only. */
export function requireHttpsUrl(setting = ''): string {
  const origin = HTTPS_ORIGIN.exec(setting.trim().toLowerCase())?.[0];
  if (origin) return origin;
  throw new Error(
    'EXPO_PUBLIC_SERVER_URL must be the HTTPS address of your Farhail server, with no path, ' +
      `like https://talk.example.com. It is ${setting ? `"${setting}"` : 'not set'}.`,
  );
}
