// What an entry point other than index.ts needs to run the server with its own dependencies.
export { pino as createLog } from 'pino';
export { DependencyError } from './errors';
export { DEFAULT_LIMITS, type Limits } from './limits';
export type { Mail, Mailer } from './mail/mailer';
export type { PushSender } from './push/pushSender';
export { startServer, type RunningServer, type ServerDependencies } from './server';
export { explainStartFailure } from './startFailure';
export { openDiskStore } from './storage/diskStore';
export type { MediaStore } from './storage/mediaStore';
