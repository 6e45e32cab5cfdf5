import { HOUR, MINUTE, SECOND } from '@farhail/protocol';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../mobile/App';
import { createNativeServices } from '../../mobile/services';
import { createGroupFixture } from '../support/memory/environment';
import { createFakeLocator, createPosition } from '../support/memory/locator';
import { grantShares } from '../support/memory/shares';

// The real sheet's animations cannot run here once time passes.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const SHARE_SWITCH = 'Share my location';
const getShareSwitch = () => screen.getByRole('switch', { name: SHARE_SWITCH });

/** Renders the whole app on Cy's phone, with the public group North selected. */
async function renderApp({ permission = 'granted' } = {}) {
  const fixture = await createGroupFixture();
  const { server, north } = fixture;
  const gps = createFakeLocator();
  gps.permission = permission;
  const phone = await fixture.createTestClient('Cy', { locator: gps.locator });
  const { shareServer } = grantShares(phone.link, server);
  await renderAsync(
    <App services={{ ...createNativeServices('https://127.0.0.1'), client: phone.client }} />,
  );

  const advanceTime = (ms) =>
    act(async () => {
      await fixture.advanceTime(ms);
      jest.advanceTimersByTime(ms);
    });
  await advanceTime(SECOND);

  return {
    gps,
    shareServer,
    advanceTime,
    logEntries: phone.logEntries,
    getMessages: () => server.listMessages(north),
    getRemainingMinutes: () =>
      Math.round(
        (Date.parse(shareServer.shares.get(north).expiresAt) - server.clock.now()) / MINUTE,
      ),

    async tap(name, role = 'button') {
      await fireEventAsync.press(screen.getByRole(role, { name }));
      await advanceTime(SECOND);
    },

    async shareFromOtherPhone() {
      const expiresAt = new Date(server.clock.now() + HOUR).toISOString();
      shareServer.shares.set(north, { conversationId: north, expiresAt, isCurrentSession: false });
      server.createEmitter(phone.id)('location.started', { conversationId: north });
      await advanceTime(SECOND);
    },
  };
}

describe('Send my location', () => {
  async function openConfirmation() {
    const app = await renderApp();
    await app.tap('Open chat');
    await app.tap('Attach');
    await app.tap(/^Send my location/);
    return app;
  }

  test('sends nothing before it is confirmed', async () => {
    const { gps, advanceTime, getMessages } = await openConfirmation();
    await act(async () => gps.emitFix(0));
    await advanceTime(3 * SECOND);
    expect(getMessages()).toEqual([]);
  });

  test('sends nothing when the fix arrives after the sheet was closed', async () => {
    const { gps, tap, advanceTime, getMessages } = await openConfirmation();
    await tap('Send location');
    await tap('Cancel');
    await advanceTime(5 * SECOND);
    await act(async () => gps.emitFix(0));
    await advanceTime(3 * SECOND);
    expect(getMessages()).toEqual([]);
  });

  test('logs an unexpected error of the permission request', async () => {
    const { gps, tap, logEntries } = await renderApp({ permission: 'undetermined' });
    const error = new TypeError('Unexpected');
    gps.locator.requestAccess = () => Promise.reject(error);
    for (const name of ['Open chat', 'Attach', /^Send my location/]) await tap(name);
    expect(logEntries.map(({ context }) => context?.error)).toContain(error);
  });

  test('sends the latest position once when confirmed', async () => {
    const { gps, tap, advanceTime, getMessages } = await openConfirmation();
    await act(async () => gps.emitFix(0));
    await advanceTime(5 * SECOND);
    await act(async () => gps.emitFix(100));
    await tap('Send location');
    expect(getMessages()).toMatchObject([{ kind: 'location', lat: createPosition(100).lat }]);
  });

  test('warns that anyone can join a public group', async () => {
    await openConfirmation();
    expect(screen.getByText(/^Anyone can join .*North.* and see where you are/)).toBeOnTheScreen();
  });

  test('says when the position is rough', async () => {
    const { gps, advanceTime } = await openConfirmation();
    await act(async () => gps.emitRoughFix(0));
    await advanceTime(SECOND);
    expect(screen.getByText('Rough position, within 3 km')).toBeOnTheScreen();
  });
});

describe('Share my location', () => {
  async function startSlowShare() {
    const app = await renderApp();
    app.shareServer.startDelayMs = 4 * SECOND;
    await app.tap('Open map');
    await app.tap('8 h', 'radio');
    await app.tap(SHARE_SWITCH, 'switch');
    await app.tap('Share for 8 h');
    return app;
  }

  test('ends up off when switched off during a slow start', async () => {
    const { gps, tap, advanceTime, shareServer } = await startSlowShare();
    await tap('15 min', 'radio');
    await tap(SHARE_SWITCH, 'switch');
    await advanceTime(10 * SECOND);
    expect(getShareSwitch()).not.toBeChecked();
    expect(shareServer.shares.size).toBe(0);
    expect(gps.hasTask).toBe(false);
  });

  test('uses the duration chosen last during a slow start', async () => {
    const { tap, advanceTime, getRemainingMinutes } = await startSlowShare();
    await tap('1 h', 'radio');
    await tap('15 min', 'radio');
    await advanceTime(10 * SECOND);
    expect(getRemainingMinutes()).toBe(15);
  });

  test('says that it waits for a position until the server has one', async () => {
    const { gps, tap, advanceTime } = await renderApp();
    await tap('Open map');
    await tap(SHARE_SWITCH, 'switch');
    await tap('Share for 15 min');
    expect(getShareSwitch()).toHaveTextContent(/Waiting for your position/);
    await tap('Back');
    expect(screen.getByText('Waiting for your position')).toBeOnTheScreen();

    await act(async () => gps.emitFix(0));
    await advanceTime(SECOND);
    expect(screen.getByText('Sharing your location')).toBeOnTheScreen();
  });

  test('shows a share from the account’s other phone on Talk', async () => {
    const { shareFromOtherPhone } = await renderApp();
    await shareFromOtherPhone();
    expect(screen.getByText('Other phone is sharing')).toBeOnTheScreen();
  });

  test('stops a share from the account’s other phone on the map', async () => {
    const { tap, shareServer, shareFromOtherPhone } = await renderApp();
    await shareFromOtherPhone();
    await tap('Open map');
    expect(getShareSwitch()).toBeChecked();
    await tap('Stop sharing');
    expect(getShareSwitch()).not.toBeChecked();
    expect(shareServer.shares.size).toBe(0);
  });
});

test('after a dismissed location prompt, the settings link prompts again', async () => {
  const { gps, tap } = await renderApp({ permission: 'denied' });
  await tap('Open map');

  gps.permission = 'granted';
  await tap('Open settings');
  expect(screen.getByRole('radio', { name: '15 min' })).toBeOnTheScreen();
});
