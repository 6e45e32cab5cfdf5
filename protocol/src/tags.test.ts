import { expect, test } from 'vitest';
import { ConversationMetadata } from './conversations';
import { PublicProfile } from './people';

test.each([
  ['conversation', ConversationMetadata.shape.tags],
  ['profile', PublicProfile.shape.interestTags],
])('a stored %s loads without its unknown tags', (_recordType, schema) => {
  expect(schema.parse(['hiking', 'astronomy', 'pets'])).toEqual(['hiking', 'pets']);
});
