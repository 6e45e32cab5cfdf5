import { HOUR, SECOND } from '@farhail/protocol';
import { act, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { App } from '../../mobile/App';
import { createNativeServices } from '../../mobile/services';
import { createPinEmitter, grantShares } from '../support/memory/shares';
import { createGroupFixture } from '../support/memory/environment';
import { native } from './fakes/mapbox';

jest.mock('@rnmapbox/maps', () => jest.requireActual('./fakes/mapbox'));
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const getButton = (name, root = screen) => root.getByRole('button', { name });

/** The whole app on Ana's phone, on the map of North, where Cy is sharing. */
async function openMap(token) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
  const { ana, cy, server, time, advanceTime } = await createGroupFixture();
  grantShares(ana.link, server);
  const emitBatch = createPinEmitter(ana.link);
  await ana.reconnect();
  await renderAsync(
    <App services={{ ...createNativeServices('https://127.0.0.1'), client: ana.client }} />,
  );
  await act(() => advanceTime());
  await fireEventAsync.press(getButton('Open map'));
  const layout = { width: 390, height: 560 };
  await fireEventAsync(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout } });
  const details = [[0, cy, 'Cy', null, (time.now() + HOUR) / SECOND]];
  const positions = [[0, 47, 11, 5, time.now() / SECOND]];
  await act(async () => emitBatch({ details, positions }));
  await act(() => advanceTime(SECOND));
}

test('without a token Mapbox never starts, and the pins are on the plain map', async () => {
  await openMap(' ');
  expect(getButton('Cy')).toBeOnTheScreen();
  expect(screen.queryByTestId('mapbox')).toBeNull();
  expect(native.token).toBeNull();
});

test('Mapbox starts with no telemetry, gets the pins once it has a style, and obeys the buttons', async () => {
  await openMap('pk.test');
  const mapbox = () => screen.getByTestId('mapbox');
  expect(native).toMatchObject({ token: 'pk.test', hasTelemetry: false });
  expect(getButton('Cy')).toBeOnTheScreen();
  expect(screen.queryByTestId('mapbox-marker')).toBeNull();

  await fireEventAsync(mapbox(), 'didFinishLoadingStyle');
  const marker = screen.getByTestId('mapbox-marker');
  const toCameraStop = (lng, lat, zoomLevel) => ({
    centerCoordinate: [expect.closeTo(lng, 5), expect.closeTo(lat, 5)],
    zoomLevel,
  });
  expect(getButton('Cy', within(marker))).toBe(getButton('Cy'));
  expect(marker.props.coordinate).toEqual([11, 47]);
  expect(native.cameraStops.at(-1)).toMatchObject(toCameraStop(11, 47, 15));

  await fireEventAsync(mapbox(), 'cameraChanged', {
    properties: { center: [12, 48], zoom: 9 },
    gestures: { isGestureActive: true },
  });
  await fireEventAsync.press(getButton('Zoom in'));
  expect(native.cameraStops.at(-1)).toMatchObject(toCameraStop(12, 48, 10));
});
