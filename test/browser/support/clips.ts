import { CLIP } from '@farhail/protocol';
import { openAacFile } from '../../../dev/browser/audio/aacFile';
import type { TestPerson } from '../../support/people';
import type { Note } from './phone';

function encode({ hertz, ms }: Note) {
  const file = openAacFile();
  file.append(
    Float32Array.from(
      { length: (ms * CLIP.sampleRate) / 1000 },
      (_, at) => 0.3 * Math.sin((2 * Math.PI * hertz * at) / CLIP.sampleRate),
    ),
  );
  return file.finish();
}

/** A clip from someone who needs no page of their own. Resolves with its note once it is accepted. */
export async function sendTone(
  person: TestPerson,
  { id: conversationId }: { id: string },
  hertz: number,
  ms = 1000,
): Promise<Note> {
  const mediaKey = await person.upload('voice', await encode({ hertz, ms }));
  const socket = await person.connect();
  await socket.send({ conversationId, kind: 'voice', mediaKey, durationMs: ms });
  socket.close();
  return { hertz, ms };
}
