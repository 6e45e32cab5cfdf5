import { INTEREST_TAGS } from '@farhail/protocol';
import { INTEREST_SECTIONS } from './interests';

test('every interest is in exactly one section', () => {
  expect(INTEREST_SECTIONS.flatMap(({ tags }) => tags).sort()).toEqual([...INTEREST_TAGS].sort());
});
