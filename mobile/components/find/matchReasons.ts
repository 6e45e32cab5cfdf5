import type { GroupMatch, GroupResult } from '@farhail/protocol';
import type { GroupSearchResponse } from '../../hooks/useFindGroups/useGroupSearch';

const MATCH_LABELS: Record<GroupMatch, string> = {
  name: 'Name matches',
  interest: 'Interest matches',
  words: 'All words match',
  details: 'Description or area matches',
  typo: 'Similar spelling',
  someWords: 'Some words match',
  lively: 'Something new',
};

/** Returns the reasons why `group` is in `response`, as its row shows them. */
export function listMatchReasons(
  group: Pick<GroupResult, 'match' | 'isInArea' | 'language'>,
  response: Pick<GroupSearchResponse, 'basis' | 'language'>,
): string[] {
  const isInLanguage = !!group.language && group.language === response.language;
  return [
    response.basis === 'interests' ? 'Your interests' : MATCH_LABELS[group.match],
    ...(group.isInArea ? ['Your area'] : []),
    ...(isInLanguage ? ['Your language'] : []),
  ];
}
