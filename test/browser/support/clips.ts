import { CLIP } from '@farhail/protocol';
import { openAacFile } from '../../../dev/browser/audio/aacFile';
import type { TestPerson } from '../../support/people';
import type { Tone } from './phone';

function encodeTone({ hertz, ms }: Tone) {
  const file = openAacFile();
  file.append(
    Float32Array.from(
      { length: (ms * CLIP.sampleRate) / 1000 },
      (_, index) => 0.3 * Math.sin((2 * Math.PI * hertz * index) / CLIP.sampleRate),
    ),
  );
  return file.finish();
}

/** Sends a clip as `person` through the API. Resolves with its tone once the server accepts it. */
export async function sendTone(
  person: TestPerson,
  { id: conversationId }: { id: string },
  hertz: number,
  ms = 1000,
): Promise<Tone> {
  const mediaKey = await person.upload('voice', await encodeTone({ hertz, ms }));
  const socket = await person.connect();
  await socket.send({ conversationId, kind: 'voice', mediaKey, durationMs: ms });
  socket.close();
  return { hertz, ms };
}
