import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLane } from './lane';

test('a job added after the first one finished runs after those still queued', async () => {
  const runInLane = createLane();
  const finishedJobs = [];
  const addJob = (name, durationMs) =>
    runInLane(async () => {
      await sleep(durationMs);
      finishedJobs.push(name);
    });

  const firstJob = addJob('first', 0);
  const secondJob = addJob('second', 20);
  await firstJob;
  await Promise.all([secondJob, addJob('third', 0)]);

  expect(finishedJobs).toEqual(['first', 'second', 'third']);
});

test('a lane accepts jobs after one has failed', async () => {
  const runInLane = createLane();
  await expect(runInLane(() => Promise.reject(new Error('job failed')))).rejects.toThrow();
  expect(await runInLane(async () => 'result')).toBe('result');
});
