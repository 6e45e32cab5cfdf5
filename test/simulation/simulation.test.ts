import { expect, test } from 'vitest';
import { runSimulation } from './simulate';

// One seed or a range, as in `SEEDS=1-10000 npx vitest run test/simulation`.
const [firstSeed, lastSeed = firstSeed] = (process.env.SEEDS ?? '1-200').split('-').map(Number);
const seedCount = lastSeed - firstSeed + 1;

test(
  'under random device and network faults, every clip plays once, whole and in order, or stays unheard',
  { timeout: 60_000 + 2000 * seedCount },
  async () => {
    const failures = [];
    let heardCount = 0;
    for (let seed = firstSeed; seed <= lastSeed && failures.length < 10; seed++) {
      try {
        heardCount += await runSimulation(seed);
      } catch (error) {
        failures.push(`SEEDS=${seed}: ${error.message}`);
      }
    }
    expect(failures).toEqual([]);
    // A run without clips would pass every check.
    expect(heardCount).toBeGreaterThan(seedCount);
  },
);
