import { SECOND } from '@farhail/protocol';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../mobile/App';
import { createGroupFixture } from './memory/environment';

/** Renders the app for Ana, with North selected. */
export async function renderApp() {
  const fixture = await createGroupFixture();
  const system = { subscribeToLinks: jest.fn() };
  await renderAsync(<App services={{ client: fixture.ana.client, system }} />);

  async function advanceTime(durationMs = SECOND) {
    await act(() => fixture.advanceTime(durationMs));
  }
  async function pressButton(name) {
    await fireEventAsync.press(screen.getByRole('button', { name }));
    await advanceTime();
  }
  await advanceTime();
  return { ...fixture, advanceTime, pressButton };
}
