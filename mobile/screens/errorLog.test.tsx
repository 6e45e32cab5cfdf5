import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createGroupFixture } from '../../test/support/memory/environment';
import { App } from '../App';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const error = new TypeError('Unexpected');

async function openApp(services = {}) {
  const { ana, advanceTime } = await createGroupFixture();
  await renderAsync(
    <App services={{ client: ana.client, system: { subscribeToLinks: jest.fn() }, ...services }} />,
  );
  async function tapControl(name, role = 'button') {
    await fireEventAsync.press(screen.getByRole(role, { name }));
    await act(() => advanceTime().then(() => jest.advanceTimersByTime(0)));
  }
  const getLoggedErrors = () => ana.logEntries.map(({ context }) => context?.error);
  return { session: ana.session, tapControl, getLoggedErrors };
}

test('Settings passes the log to the share sheet', async () => {
  const shareText = jest.fn();
  const { tapControl } = await openApp({
    system: { shareText, subscribeToLinks: jest.fn() },
    logger: { readLog: async () => 'ERROR Sync failed' },
  });
  await tapControl('Settings', 'tab');
  await tapControl(/^Share error log/);
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('ERROR Sync failed'));
});

test('an unexpected error in a button’s action is logged', async () => {
  const { tapControl, getLoggedErrors } = await openApp({
    logger: { readLog: () => Promise.reject(error) },
  });
  await tapControl('Settings', 'tab');
  await tapControl(/^Share error log/);
  expect(getLoggedErrors()).toContain(error);
});

test('an unexpected error in a query is logged', async () => {
  const { session, tapControl, getLoggedErrors } = await openApp();
  session.api.listBlocks = () => Promise.reject(error);
  await tapControl('Settings', 'tab');
  await tapControl('Blocked people');
  expect(getLoggedErrors()).toContain(error);
});

test('a render error is logged', async () => {
  const { session, tapControl, getLoggedErrors } = await openApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  session.getTimeline = () => {
    throw error;
  };
  await tapControl('Open chat');
  consoleError.mockRestore();
  expect(getLoggedErrors()).toContain(error);
});
