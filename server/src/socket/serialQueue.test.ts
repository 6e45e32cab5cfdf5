import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createSerialQueue } from './serialQueue';

test('a job added after the first one finished runs after those still queued', async () => {
  const enqueueJob = createSerialQueue();
  const finishedJobs = [];
  const addJob = (name, durationMs) =>
    enqueueJob(async () => {
      await sleep(durationMs);
      finishedJobs.push(name);
    });

  const firstJob = addJob('first', 0);
  const secondJob = addJob('second', 20);
  await firstJob;
  await Promise.all([secondJob, addJob('third', 0)]);

  expect(finishedJobs).toEqual(['first', 'second', 'third']);
});

test('a queue accepts jobs after one has failed', async () => {
  const enqueueJob = createSerialQueue();
  await expect(enqueueJob(() => Promise.reject(new Error('job failed')))).rejects.toThrow();
  expect(await enqueueJob(async () => 'result')).toBe('result');
});
