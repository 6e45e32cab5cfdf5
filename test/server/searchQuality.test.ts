import { afterAll, expect, test } from 'vitest';
import { signIn } from '../support/people';
import { CATALOG } from '../support/search/catalog';
import { LABELLED_QUERIES } from '../support/search/labelledQueries';
import { seedGroups } from '../support/search/seedGroups';
import { NO_LIMITS, startTestServer } from '../support/server';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());
await seedGroups(server.database, CATALOG);
const { api } = await signIn(server, 'Nia');

test('at least 95% of the labelled queries have their group among the first three', async () => {
  const misses = [];
  for (const { q, area, expectedName } of LABELLED_QUERIES) {
    const { items } = await api.findGroups({ q, area, language: 'en' });
    const topNames = items.slice(0, 3).map(({ name }) => name);
    if (!topNames.includes(expectedName)) misses.push(`${q}: ${topNames.join(', ')}`);
  }
  expect(misses.length / LABELLED_QUERIES.length, misses.join('\n')).toBeLessThanOrEqual(0.05);
});
