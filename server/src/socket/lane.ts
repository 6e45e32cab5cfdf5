import { Refusal, SECOND } from '@farhail/protocol';
import pLimit from 'p-limit';

const MAX_BACKLOG = 100;

/** Runs its jobs one at a time, in the order given, and refuses more once too many are waiting. */
export type Lane = <Result>(job: () => Promise<Result>, maxBacklog?: number) => Promise<Result>;

export function createLane(): Lane {
  let inTurn: pLimit.Limit | undefined;
  return async (job, maxBacklog = MAX_BACKLOG) => {
    // Most sockets only ever listen.
    inTurn ??= pLimit(1);
    if (inTurn.pendingCount >= maxBacklog)
      throw new Refusal('rate_limited', 'Too much at once. Try again in a moment.', SECOND);
    return inTurn(job);
  };
}
