import { filterByName } from './lists';

test.each([
  ['mueller', 'Jo Müller'],
  ['muller', 'Jo Müller'],
  ['Müller', 'Jo Mueller'],
  ['mum and dad', 'Mum & Dad'],
  ['mum & dad', 'Mum and Dad'],
  ['فاطمه', 'فاطمة'],
  ['さくら', 'サクラ'],
])('the filter %s keeps %s', (query, expectedName) => {
  expect(filterByName(['Other', expectedName], (name) => name, query)).toEqual([expectedName]);
});
