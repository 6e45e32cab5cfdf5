import { createNativeDevice } from '../../mobile/services';
import { storage } from '../../mobile/services/keyValue';
import { logUncaughtErrors } from '../../mobile/services/uncaughtErrors';

const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker };

test('an uncaught error is stored before the default handler ends the app', async () => {
  const logAtExit = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler(() => resolve(storage.get('farhail.log'))),
  );
  logUncaughtErrors(createNativeDevice().logger);
  ErrorUtils.getGlobalHandler()(new TypeError('Crash'), true);
  expect(await logAtExit).toContain('Uncaught error isFatal=true error=TypeError: Crash');
});

test('an unhandled rejection is logged', async () => {
  const { logger } = createNativeDevice();
  logUncaughtErrors(logger);
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, new TypeError('Rejected'));
  expect(await logger.readLog()).toContain('Unhandled promise rejection error=TypeError: Rejected');
});
