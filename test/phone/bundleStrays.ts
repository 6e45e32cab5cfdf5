const TOOLING = /^\/(dev|test|bench)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;
const TEST_LOGINS = ['@farhail.test', '/dev/inbox'];
// Hermes stores a string as UTF-16 if any of it is not ASCII.
const ENCODINGS = ['utf8', 'utf16le'] as const;

/** What a release bundle holds and must not. `sources` are its source map's paths. */
export function straysIn(code: Buffer, sources: string[]): string[] {
  if (!sources.includes('/mobile/index.ts'))
    throw new Error('The source map’s paths do not start at the repository, so they tell nothing.');
  return [
    ...sources.filter((path) => TOOLING.test(path)),
    ...TEST_LOGINS.filter((text) => ENCODINGS.some((as) => code.includes(Buffer.from(text, as)))),
  ];
}
