import { Image } from 'expo-image';
import { createNanoEvents } from 'nanoevents';
import { Linking, Share } from 'react-native';
import { createNativeServices } from '../../mobile/services';
import { os } from './nativeHarness';

const JOIN_LINK = 'farhail://join/ABCD-EFGH-JKMN';

const createServices = () => createNativeServices('https://127.0.0.1');

afterEach(() => jest.restoreAllMocks());

test('shareText passes the text to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await createServices().system.shareText('ABCD2345');
  expect(share).toHaveBeenCalledWith({ message: 'ABCD2345' });
});

test('subscribeToLinks reports the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(JOIN_LINK);
  const url = await new Promise(createServices().system.subscribeToLinks);
  expect(url).toBe(JOIN_LINK);
});

test('subscribeToLinks reports a URL that is opened while the app runs', () => {
  const listener = jest.fn();
  createServices().system.subscribeToLinks(listener);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;
  emitUrlEvent({ url: JOIN_LINK });
  expect(listener).toHaveBeenCalledWith(JOIN_LINK);
});

test('the screen stays awake until every owner has released it', () => {
  const { system } = createServices();
  const releaseFirst = system.keepScreenAwake();
  const releaseSecond = system.keepScreenAwake();
  releaseFirst();
  expect(os.keepAwakeTags.size).toBe(1);
  releaseSecond();
  expect(os.keepAwakeTags.size).toBe(0);
});

describe('the image cache', () => {
  function startSession() {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
    jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
    const { client } = createServices();
    const sessionEvents = createNanoEvents();
    client.state.setState({ phase: 'signedIn', session: { sessionEvents } });
    return { client, sessionEvents, clearDiskCache };
  }

  test('is cleared when a session ends', () => {
    const { client, clearDiskCache } = startSession();
    client.state.setState({ phase: 'signedOut' });
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('is cleared when a photo is deleted', () => {
    const { sessionEvents, clearDiskCache } = startSession();
    sessionEvents.emit('messagesDeleted', { hasImages: true });
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('is kept when a text is deleted', () => {
    const { sessionEvents, clearDiskCache } = startSession();
    sessionEvents.emit('messagesDeleted', { hasImages: false });
    expect(clearDiskCache).not.toHaveBeenCalled();
  });
});
