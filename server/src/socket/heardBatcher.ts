import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@farhail/protocol';
import pLimit from 'p-limit';
import type { HeardReport } from '../domain/heard/heardClips';

const BATCH_INTERVAL_MS = SECOND;

/** Adds `report` to the open batch, and settles when that batch has been written. */
export type HeardBatcher = (report: HeardReport) => Promise<void>;

/** Writes one batch at a time, so a slow database makes batches larger and not more numerous. */
export function createHeardBatcher(
  writeBatch: (reports: HeardReport[]) => Promise<void>,
): HeardBatcher {
  const runSerially = pLimit(1);
  const reports: HeardReport[] = [];
  let nextWrite: Promise<void> | null = null;

  return (report) => {
    reports.push(report);
    nextWrite ??= runSerially(async () => {
      await sleep(BATCH_INTERVAL_MS);
      nextWrite = null;
      await writeBatch(reports.splice(0));
    });
    return nextWrite;
  };
}
