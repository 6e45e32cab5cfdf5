import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createGroupFixture } from '../../test/support/memory/environment';
import { routeNames } from '../../test/support/routeNames';
import { App } from '../App';
import { createMediaTools } from '../services/media';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const getButton = (name) => screen.getByRole('button', { name });
const testOnAndroid = Platform.OS === 'android' ? test : () => {};

/** Stubs the list routes that the in-memory server lacks, so that their rows mount too. */
function stubListResponses({ server, ana, cy, north }) {
  const person = server.accounts.get(cy);
  const tags = ['hiking'];
  const lists = {
    members: [{ ...person, userId: cy, role: 'member' }],
    contacts: [{ id: cy, person, status: 'accepted', conversationId: north }],
    blocks: [person],
    groups: [
      { id: 'hills', name: 'Hills', tags, sharedTags: tags, memberCount: 8, standing: 'open' },
    ],
    shares: [],
    sessions: [{ id: 'session', isCurrent: true, createdAt: person.createdAt }],
  };
  const { request } = ana.link.transport;
  ana.link.transport.request = async (call) => {
    const items = lists[call.path.split('/').at(-1)];
    return items ? { status: 200, data: { items, next: null, basis: 'interests' } } : request(call);
  };
}

async function openApp() {
  const fixture = await createGroupFixture();
  const { client, microphone } = fixture.ana;
  stubListResponses(fixture);
  await renderAsync(
    <App
      services={{
        client,
        system: { subscribeToLinks: jest.fn() },
        media: createMediaTools(microphone),
      }}
    />,
  );

  // `advanceTime` delivers the server's responses, and the zero-delay timers render them.
  const flushPendingEvents = () =>
    act(() => fixture.advanceTime().then(() => jest.advanceTimersByTime(0)));
  async function tap(name, role = 'button') {
    await fireEventAsync.press(screen.getByRole(role, { name }));
    await flushPendingEvents();
  }
  await flushPendingEvents();
  return { ...fixture, flushPendingEvents, tap };
}

test('every screen mounts with its content', async () => {
  const { server, ana, cy, north, sendClip, flushPendingEvents, tap } = await openApp();
  const mountedRoutes = new Set();
  async function visit(opener, content, role) {
    if (opener) await tap(opener, role);
    expect(screen.getAllByText(content)).not.toEqual([]);
    mountedRoutes.add(screen.getByTestId(/^[A-Z]/).props.testID);
  }
  const visitAndGoBack = (opener, content) => visit(opener, content).then(() => tap('Back'));

  server.storeMessage(north, cy, {
    kind: 'photo',
    mediaKey: server.createId(),
    width: 4,
    height: 3,
  });
  sendClip(north, 'hello');
  server.createEmitter(ana.id)('conversation', {
    ...server.getConversationView(north, ana.id),
    role: 'owner',
  });
  await flushPendingEvents();
  await visit(null, 'Hold to talk to North');
  await visitAndGoBack('Open map', 'Nobody is sharing');
  await visit('Open chat', 'Today');
  await tap('Save clip');
  await visitAndGoBack('Open photo from Cy', /^Today, /);
  await visit('North, Members', 'Cy');
  await visitAndGoBack('Edit group', 'Hiking');
  await visitAndGoBack('Invite contacts', 'Already in the group');
  await tap('Back');
  await tap('Back');

  for (const name of ['East', 'West', 'Yard', 'Depot']) server.insertGroup(name, [ana.id]);
  await visit('Conversations', 'Depot', 'tab');
  await visitAndGoBack('Find groups', 'Hills');
  await tap('New conversation');
  await visitAndGoBack('Join with a code', 'Continue');
  await visit('Contacts', 'Cy', 'tab');
  await visit('Settings', 'Receive all channels', 'tab');
  await visit(/^Edit profile/, 'Hiking');
  const answeredCall = { id: 'call', conversationId: north, caller: { id: cy }, state: 'answered' };
  ana.session.api.replyToCall = async () => answeredCall;
  await act(() => ana.session.calls.answer(answeredCall));
  await visitAndGoBack(null, /^Hold to talk/);
  await tap('Back');
  await visitAndGoBack('Saved voices', 'Cy');
  await visitAndGoBack(/Choose groups/, 'Depot');
  await visitAndGoBack('Blocked people', 'Unblock');
  await visitAndGoBack('Signed-in phones', 'This phone');
  await visit(/About/, 'Community rules');
  await visitAndGoBack('Licences', /open-source software/);
  await tap('Back');

  await act(async () => ana.session.profile.state.setState({ profileComplete: false }));
  await visit(null, 'Profile setup');
  expect([...mountedRoutes].sort()).toEqual(routeNames());

  void ana.client.signOut();
  await flushPendingEvents();
  expect(getButton('Send code')).toBeOnTheScreen();
});

test('a screen that fails to render offers a way back to Talk', async () => {
  const { ana, tap } = await openApp();
  const log = jest.spyOn(console, 'error').mockImplementation();
  ana.session.getTimeline = () => null;
  await tap('Open chat');
  await tap('Back to Farhail');
  expect(getButton(/^Hold to talk/)).toBeOnTheScreen();
  log.mockRestore();
});

testOnAndroid(
  'the back button closes a search, and leads from the code to the address',
  async () => {
    const { ana, flushPendingEvents, tap } = await openApp();
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await tap('Conversations', 'tab');
    await tap('Search');
    await pressBack();
    expect(getButton('Search')).toBeOnTheScreen();

    void ana.client.signOut();
    await flushPendingEvents();
    await fireEventAsync.changeText(screen.getByLabelText('Email address'), 'ana@example.com');
    await tap('Send code');
    expect(getButton('Sign in')).toBeOnTheScreen();
    await pressBack();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ana@example.com');
  },
);
