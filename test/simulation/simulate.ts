import { ok } from 'node:assert';
import { MINUTE, SECOND, type Message } from '@farhail/protocol';
import { decodeClip } from '../support/memory/sound';
import { ACTIONS, bringToForeground, reconnectDuringBurst, observeSession } from './actions';
import { checkConvergence } from './checkConvergence';
import { checkDeletions } from './checkDeletions';
import { checkListener } from './checkListener';
import { checkTalker } from './checkTalker';
import { createScenario, type Scenario } from './scenario';
import { recordRestrictions } from './restrictions';

/** Runs the scenario for `seed` and throws if an invariant is violated. Returns the count of heard clips. */
export async function runSimulation(seed: number): Promise<number> {
  const scenario = await createScenario(seed);
  const { actors, groups, random, advanceTime } = scenario;
  const getRestrictions = recordRestrictions(scenario);
  actors.forEach((actor) => observeSession(scenario, actor));

  for (let steps = random.between(5, 55); steps; steps--) {
    random.pick(ACTIONS)(scenario, random.pick(actors), random.pick(groups));
    await advanceTime(
      random.oneIn(300) ? 11 * MINUTE : random.between(1, random.pick([50, 2 * SECOND])),
    );
    actors.forEach(({ app, phone }) => app === 'locked' && phone.backgroundAudio?.onHeartbeat());
  }
  // Last, because a later sync would mask messages that this one lost.
  reconnectDuringBurst(scenario, random.pick(actors), random.pick(groups));
  await endFaults(scenario);

  const log = { scenario, getRestrictions, accepted: indexAcceptedMessages(scenario) };
  actors.forEach((actor, index) => {
    try {
      checkTalker(log, actor);
      checkListener(log, actor);
      checkConvergence(scenario, actor);
      checkDeletions(scenario, actor);
    } catch (cause) {
      throw new Error(`on phone ${index}, ${(cause as Error).message}`, { cause });
    }
  });
  return actors.flatMap(({ phone }) => phone.speaker.getPlayedClips()).length;
}

/** Restores the links without a network event, so that each phone must reconnect by itself. */
async function endFaults(scenario: Scenario) {
  for (const actor of scenario.actors) {
    actor.phone.link.restore();
    actor.phone.link.getInjectedError = () => undefined;
    actor.phone.link.getEventDelaysMs = () => [0];
    if (actor.app !== 'foreground') bringToForeground(scenario, actor);
  }
  await scenario.advanceTime(2 * MINUTE);
  scenario.actors.forEach(({ phone }) => phone.session.outbox.retryAll());
  await scenario.advanceTime(3 * MINUTE);
}

function indexAcceptedMessages({ server, groups }: Scenario) {
  const accepted = new Map<string, Message>();
  for (const message of groups.flatMap(server.listMessages)) {
    const words = message.body ?? decodeClip(server.media.get(message.mediaKey!)!)!.words;
    ok(!accepted.has(words), `${words} was sent twice`);
    accepted.set(words, message);
  }
  return accepted;
}
