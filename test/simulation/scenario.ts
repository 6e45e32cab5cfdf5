import { createTestEnvironment, type TestClient } from '../support/memory/environment';
import { injectFaults } from './faults';

/** From one moment to another. One that has not ended runs to infinity. */
export interface Span {
  from: number;
  to: number;
}

/** A clip or text that someone made. Its words are unique. */
export interface SentMessageRecord {
  words: string;
  conversationId: string;
  /** When the hold ended or the text was stored, if it was meant to be sent. */
  finishedAt?: number;
  wasCancelled?: boolean;
  hasFailed?: boolean;
}

export type SimulatedClient = ReturnType<typeof createSimulatedClient>;
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A phone, and a record of what its owner did and saw. */
const createSimulatedClient = (phone: TestClient) => ({
  phone,
  app: 'inFront' as 'inFront' | 'locked' | 'suspended' | 'dead',
  isTalking: false,
  sentMessages: [] as SentMessageRecord[],
  holds: [] as Span[],
  skippedIds: new Set<string>(),
  /** From a faulty membership event or a failed sync until the next sync response. */
  staleSpans: [] as Span[],
  /** When each clip last entered the queue. */
  knownAt: new Map<string, number>(),
  /** When each clip first went to the player, which in a phone call makes no sound yet. */
  beganAt: new Map<string, number>(),
  showedTwice: false,
  playedDeletedClip: false,
  awakeSince: 0,
  storedUpTo: 0,
  /** The last moments before each kill, which may not have reached the disk. */
  unstored: [] as Span[],
});

/** Four people in three groups: Ana has two phones, and Dee needs none. The seed sets the faults. */
export async function createScenario(seed: number) {
  const environment = createTestEnvironment(seed);
  const { chance, server } = environment;
  const [dee, ...others] = ['Dee', 'Ana', 'Ben', 'Cy'].map(server.person);
  const groups = ['North', 'South', 'East'].map((name) =>
    server.group(name, [dee, ...others.filter(() => !chance.oneIn(5))]),
  );
  const actors: SimulatedClient[] = [];
  for (const name of ['Ana', 'Ana', 'Ben', 'Cy'])
    actors.push(createSimulatedClient(await environment.createTestClient(name)));

  const slowestDiskMs = chance.pick([0, 5, 30, 150]);
  const faultOdds = chance.pick([3, 10, Infinity]);
  for (const actor of actors) {
    const { phone } = actor;
    const slowestLinkMs = chance.pick([5, 60, 500]);
    phone.disk.delayMs = () => chance.between(0, slowestDiskMs);
    phone.link.latencyMs = () => chance.between(1, slowestLinkMs);
    phone.link.bytesPerMs = chance.pick([6, 125, Infinity]);
    phone.microphone.startsInMs = chance.pick([0, 60, 400]);
    phone.microphone.writesAsItGoes = !chance.oneIn(4);
    injectFaults(environment, actor, faultOdds);
  }

  return {
    ...environment,
    dee,
    groups,
    actors,
    /** The longest that a change can wait behind other writes. */
    storingTakesMs: 16 * slowestDiskMs + 200,
  };
}
