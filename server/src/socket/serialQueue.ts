import { ApiError, SECOND } from '@farhail/protocol';
import pLimit from 'p-limit';

const MAX_BACKLOG = 100;

/** Runs its jobs one at a time, in the order given, and rejects more once too many are waiting. */
export type SerialQueue = <Result>(
  job: () => Promise<Result>,
  maxBacklog?: number,
) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  // Allocated only while jobCount is above 0: each socket has two queues, and most are idle.
  let runSerially: pLimit.Limit | undefined;
  let jobCount = 0;

  return async (job, maxBacklog = MAX_BACKLOG) => {
    runSerially ??= pLimit(1);
    if (runSerially.pendingCount >= maxBacklog)
      throw new ApiError('rate_limited', 'Too much at once. Try again in a moment.', SECOND);
    jobCount += 1;
    try {
      return await runSerially(job);
    } finally {
      jobCount -= 1;
      if (jobCount === 0) runSerially = undefined;
    }
  };
}
