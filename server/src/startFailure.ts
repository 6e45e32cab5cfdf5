import { describeError, DependencyError } from './errors';

const DATABASE_ADVICE: Record<string, string> = {
  '28P01': 'PostgreSQL refused the login. Check the user and password in DATABASE_URL.',
  '28000': 'PostgreSQL refused the login. Check the user and password in DATABASE_URL.',
  '3D000': 'The database named in DATABASE_URL does not exist. Create it first.',
  ECONNREFUSED: 'No PostgreSQL server answers at DATABASE_URL. Start it, or correct the address.',
};

const SETTINGS_BY_DEPENDENCY: Record<DependencyError['dependency'], string> = {
  database: 'DATABASE_URL',
  'media store': 'MEDIA_DIR or the S3_ settings',
  'mail server': 'SMTP_URL',
  'Redis server': 'REDIS_URL',
};

/** Returns one line that says why the server could not start, and what to do. */
export function explainStartFailure(error: unknown): string {
  const { code = '', message } = describeError(error);
  if (error instanceof DependencyError) {
    const advice = error.dependency === 'database' ? DATABASE_ADVICE[code] : undefined;
    return `${advice ?? `Can’t use the ${error.dependency}. Check ${SETTINGS_BY_DEPENDENCY[error.dependency]}.`} (${message})`;
  }
  // The other URLs are validated with the settings; this one is left to the PostgreSQL driver.
  if (code === 'ERR_INVALID_URL')
    return 'DATABASE_URL is not a valid URL. Percent-encode its password.';
  const { port, syscall } = error as { port?: number; syscall?: string };
  if (code === 'EADDRINUSE')
    return `Port ${port} is in use. Stop what is using it, or set PORT to another.`;
  return syscall === 'listen' || syscall === 'getaddrinfo'
    ? `Can’t listen there. Check HOST and PORT. (${message})`
    : message;
}
