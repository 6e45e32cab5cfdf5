import { createTestEnvironment, type TestClient } from '../support/memory/environment';
import { injectFaults } from './faults';

/** A time interval. `to` is Infinity while it is open. */
export interface Span {
  from: number;
  to: number;
}

/** A clip or text that a simulated user created. `words` is unique. */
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

/** A test client with a log of its user's actions and its state changes. */
const createSimulatedClient = (phone: TestClient) => ({
  phone,
  app: 'foreground' as 'foreground' | 'locked' | 'suspended' | 'killed',
  isTalking: false,
  sentMessages: [] as SentMessageRecord[],
  holds: [] as Span[],
  skippedIds: new Set<string>(),
  /** From a faulty membership event or a failed sync until the next sync response. */
  staleSpans: [] as Span[],
  /** When each clip last entered the queue. */
  queuedAt: new Map<string, number>(),
  /** When each clip first went to the player, which in a phone call makes no sound yet. */
  playbackStartedAt: new Map<string, number>(),
  hasDuplicateMessage: false,
  playedDeletedClip: false,
  runningSince: 0,
  persistedUntil: 0,
  /** The span before each kill whose changes may not have been persisted. */
  unpersistedSpans: [] as Span[],
});

/** Creates four users in three groups. Ana has two phones and Dee has none. `seed` determines the faults. */
export async function createScenario(seed: number) {
  const environment = createTestEnvironment(seed);
  const { random, server } = environment;
  const [dee, ...others] = ['Dee', 'Ana', 'Ben', 'Cy'].map(server.getOrCreateUser);
  const groups = ['North', 'South', 'East'].map((name) =>
    server.insertGroup(name, [dee, ...others.filter(() => !random.oneIn(5))]),
  );
  const actors: SimulatedClient[] = [];
  for (const name of ['Ana', 'Ana', 'Ben', 'Cy'])
    actors.push(createSimulatedClient(await environment.createTestClient(name)));

  const maxDiskDelayMs = random.pick([0, 5, 30, 150]);
  const faultOdds = random.pick([3, 10, Infinity]);
  for (const actor of actors) {
    const { phone } = actor;
    const maxLatencyMs = random.pick([5, 60, 500]);
    phone.disk.delayMs = () => random.between(0, maxDiskDelayMs);
    phone.link.latencyMs = () => random.between(1, maxLatencyMs);
    phone.link.bytesPerMs = random.pick([6, 125, Infinity]);
    phone.microphone.startDelayMs = random.pick([0, 60, 400]);
    phone.microphone.writesIncrementally = !random.oneIn(4);
    injectFaults(environment, actor, faultOdds);
  }

  return {
    ...environment,
    dee,
    groups,
    actors,
    /** Includes the wait for earlier writes. */
    maxWriteDelayMs: 16 * maxDiskDelayMs + 200,
  };
}
