import { ok } from 'node:assert';
import { MINUTE, SECOND, type Message } from '@farhail/protocol';
import { decodeClip } from '../support/memory/sound';
import { ACTS, bringToFront, redialAmidChatter, watchScreens } from './acts';
import { checkConvergence } from './checkConvergence';
import { checkDeletions } from './checkDeletions';
import { checkListener } from './checkListener';
import { checkTalker } from './checkTalker';
import { setStage, type Stage } from './stage';
import { watchStanding } from './standing';

/** Plays out one seed and throws if a promise was broken. Returns how many clips were heard. */
export async function simulate(seed: number): Promise<number> {
  const stage = await setStage(seed);
  const { actors, groups, chance, advanceTime } = stage;
  const standing = watchStanding(stage);
  actors.forEach((actor) => watchScreens(stage, actor));

  for (let steps = chance.between(5, 55); steps; steps--) {
    chance.pick(ACTS)(stage, chance.pick(actors), chance.pick(groups));
    await advanceTime(
      chance.oneIn(300) ? 11 * MINUTE : chance.between(1, chance.pick([50, 2 * SECOND])),
    );
    actors.forEach(({ app, phone }) => app === 'locked' && phone.backgroundAudio?.onHeartbeat());
  }
  // Last, because any later catch-up would hide what this one lost.
  redialAmidChatter(stage, chance.pick(actors), chance.pick(groups));
  await calmDown(stage);

  const evidence = { stage, standing, accepted: acceptedBy(stage) };
  actors.forEach((actor, index) => {
    try {
      checkTalker(evidence, actor);
      checkListener(evidence, actor);
      checkConvergence(stage, actor);
      checkDeletions(stage, actor);
    } catch (cause) {
      throw new Error(`on phone ${index}, ${(cause as Error).message}`, { cause });
    }
  });
  return actors.flatMap(({ phone }) => phone.speaker.heard()).length;
}

/** Links come back unannounced, so that each phone must find its own way to the present. */
async function calmDown(stage: Stage) {
  for (const actor of stage.actors) {
    actor.phone.link.restore();
    actor.phone.link.refuses = () => undefined;
    actor.phone.link.copiesOf = () => [0];
    if (actor.app !== 'inFront') bringToFront(stage, actor);
  }
  await stage.advanceTime(2 * MINUTE);
  stage.actors.forEach(({ phone }) => phone.session.outbox.retryAll());
  await stage.advanceTime(3 * MINUTE);
}

function acceptedBy({ server, groups }: Stage) {
  const accepted = new Map<string, Message>();
  for (const message of groups.flatMap(server.messagesIn)) {
    const words = message.body ?? decodeClip(server.media.get(message.mediaKey!)!)!.words;
    ok(!accepted.has(words), `${words} was sent twice`);
    accepted.set(words, message);
  }
  return accepted;
}
