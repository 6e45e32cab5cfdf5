import type { GroupSearchState } from '../../hooks/useFindGroups';
import type { GroupSearchResponse } from '../../hooks/useFindGroups/useGroupSearch';
import { formatTagLabel } from '../../utils/interests';
import { isolateBidiText } from '../../utils/textFormat';
import { EmptyState, Button } from '../base';

export function NoGroups({
  response: { basis, q, tags },
  startPublicGroup,
  clearFilters,
  pickInterests,
}: GroupSearchState & { response: GroupSearchResponse }) {
  const createButton = <Button label="Create group" icon="group-add" onPress={startPublicGroup} />;
  if (basis !== 'search') {
    return (
      <EmptyState
        icon="explore"
        title="No groups to suggest yet"
        message="Start a public group, and people who share its interests will find it here."
      >
        {createButton}
        <Button label="Pick interests" kind="second" onPress={pickInterests} />
      </EmptyState>
    );
  }
  const searchSummary = [
    ...(q ? [`“${isolateBidiText(q)}”`] : []),
    ...tags.map(formatTagLabel),
  ].join(' + ');
  return (
    <EmptyState
      icon="search-off"
      title={`No groups for ${searchSummary}`}
      message="Be the first to start one, or try a wider search."
    >
      {createButton}
      <Button label="Clear filters" kind="second" onPress={clearFilters} />
    </EmptyState>
  );
}
