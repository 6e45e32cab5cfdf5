import { createTestEnvironment } from './environment';

export const TONE_MS = 300;
export const SPEECH_MS = 800;
const SPEECH_START_MS = 50;

interface CueRecord {
  label: string;
  startedAt: number;
  endedAt: number | null;
}

/** Ben's phone, with North active. North and South are private groups, and Hikers is public. */
export async function createCueFixture(preferences = {}) {
  const environment = createTestEnvironment();
  const { server, time } = environment;
  const cues: CueRecord[] = [];
  const speechEngine = { fault: null as 'neverStarts' | 'neverEnds' | null };

  function recordCue(label: string) {
    const cue: CueRecord = { label, startedAt: time.now(), endedAt: null };
    cues.push(cue);
    return () => void (cue.endedAt ??= time.now());
  }

  function playTone(name, onEnd) {
    const disposers = [recordCue(`tone: ${name}`), time.setTimer(TONE_MS, onEnd)];
    return () => disposers.forEach((dispose) => dispose());
  }

  function speak(text, { onStart, onEnd }) {
    if (speechEngine.fault === 'neverStarts') return () => {};
    const disposers = [recordCue(`speech: ${text}`), time.setTimer(SPEECH_START_MS, onStart)];
    if (!speechEngine.fault) disposers.push(time.setTimer(SPEECH_MS, () => onEnd('finished')));
    return () => disposers.forEach((dispose) => dispose());
  }

  const [benId, cy] = ['Ben', 'Cy'].map(server.getOrCreateUser);
  const [north, south, hikers] = ['North', 'South', 'Hikers'].map((name) =>
    server.insertGroup(name, [benId, cy]),
  );
  const ben = await environment.createTestClient('Ben', {
    playTone,
    speech: { prepare() {}, speak },
  });

  /** The revisions are above the server's, so that no sync reverts `fields`. */
  function patchConversation(id: string, fields: object) {
    const revisions = { revision: 1000, membershipRevision: 1000 };
    server.createEmitter(benId)('conversation', {
      ...server.getConversationView(id, benId),
      ...revisions,
      ...fields,
    });
  }
  for (const id of [north, south]) patchConversation(id, { isPublic: false });
  ben.session.settings.change({ tunedTo: north, ...preferences });
  await environment.advanceTime();
  ben.link.latencyMs = () => 0;

  return {
    ...environment,
    ben,
    cy,
    north,
    south,
    hikers,
    cues,
    speechEngine,
    patchConversation,
    sendClip: (id: string, words: string, durationMs = 3000) =>
      server.sendClip(id, cy, words, durationMs),
    getActiveId: () => ben.session.settings.state.getState().tunedTo,
    /** Returns each clip, tone and utterance that started, in order. */
    getAudio: () =>
      [
        ...cues,
        ...ben.speaker.playbackSegments.map((segment) => ({ ...segment, label: segment.words })),
      ]
        .sort((a, b) => a.startedAt - b.startedAt)
        .map(({ label }) => label),
  };
}
