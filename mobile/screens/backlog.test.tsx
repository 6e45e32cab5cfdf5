import { MINUTE, SECOND } from '@farhail/protocol';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Ana has North's Chat open, and hears a 20 s clip from Cy. */
async function playClipInChat() {
  const app = await renderApp();
  await app.pressButton('Open chat');
  app.sendClip(app.north, 'long', 20 * SECOND);
  await app.advanceTime();
  return app;
}

test('Chat names the sender of its own playing clip', async () => {
  await playClipInChat();
  expect(screen.getByText(/Cy.* · Playing/)).toBeOnTheScreen();
});

test.each(['Pause', 'Skip'])('%s in Chat silences the playing clip', async (label) => {
  const { ana, pressButton } = await playClipInChat();
  await pressButton(label);
  expect(ana.speaker.getPlayingClips()).toEqual([]);
});

test('a paused replay resumes from its bubble', async () => {
  const { ana, advanceTime, pressButton } = await playClipInChat();
  await advanceTime(MINUTE);
  await pressButton(/^Play clip from Cy/);
  await advanceTime(5 * SECOND);
  await pressButton('Pause');
  await pressButton(/^Resume clip from Cy/);
  expect(ana.speaker.playbackSegments.at(-1)).toMatchObject({ fromMs: 5 * SECOND, endedAt: null });
});

test('Chat shows when a delayed clip was spoken', async () => {
  const { north, sendClip, time, advanceTime, pressButton } = await renderApp();
  const spokenAt = new Date(time.now() - 9 * MINUTE);
  sendClip(north, 'late').spokenAt = spokenAt.toISOString();
  await advanceTime();
  await pressButton('Open chat');
  const minutes = String(spokenAt.getMinutes()).padStart(2, '0');
  expect(screen.getByText(new RegExp(`^Spoken .*:${minutes}`))).toBeOnTheScreen();
});

test('a saved voice can be paused and resumed', async () => {
  const { ana, north, sendClip, advanceTime, pressButton } = await renderApp();
  sendClip(north, 'saved', 20 * SECOND);
  await advanceTime(MINUTE);
  void ana.session.savedVoices.save(ana.session.playback.state.getState().last);
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Saved voices/);
  await pressButton(/^Play clip from Cy/);
  await advanceTime(5 * SECOND);
  await pressButton('Pause');
  expect(ana.speaker.getPlayingClips()).toEqual([]);
  await pressButton('Resume');
  expect(ana.speaker.playbackSegments.at(-1)).toMatchObject({ fromMs: 5 * SECOND, endedAt: null });
});
