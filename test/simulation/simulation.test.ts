import { expect, test } from 'vitest';
import { simulate } from './simulate';

// One seed or a range, as in `SEEDS=1-10000 npx vitest run test/simulation`.
const [first, last = first] = (process.env.SEEDS ?? '1-200').split('-').map(Number);
const seeds = last - first + 1;

test(
  'whatever befalls phones and links, every clip is heard once, whole and in order, or visibly skipped',
  { timeout: 60_000 + 2000 * seeds },
  async () => {
    const failures = [];
    let heard = 0;
    for (let seed = first; seed <= last && failures.length < 10; seed++) {
      try {
        heard += await simulate(seed);
      } catch (error) {
        failures.push(`SEEDS=${seed}: ${error.message}`);
      }
    }
    expect(failures).toEqual([]);
    // A run in which nobody talks would pass every check.
    expect(heard).toBeGreaterThan(seeds);
  },
);
