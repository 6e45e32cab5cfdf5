import type { Finder } from '../../hooks/useFindGroups';
import type { Answer } from '../../hooks/useFindGroups/useGroupSearch';
import { tagLabel } from '../../utils/interests';
import { isolated } from '../../utils/words';
import { EmptyState, Pill } from '../base';

export function NoGroups({
  answer: { basis, q, tags },
  create,
  clearFilters,
  pickInterests,
}: Finder & { answer: Answer }) {
  const createPill = <Pill label="Create group" icon="group-add" onPress={create} />;
  if (basis !== 'search') {
    return (
      <EmptyState
        icon="explore"
        title="No groups to suggest yet"
        message="Start a public group, and people who share its interests will find it here."
      >
        {createPill}
        <Pill label="Pick interests" kind="second" onPress={pickInterests} />
      </EmptyState>
    );
  }
  const wanted = [...(q ? [`“${isolated(q)}”`] : []), ...tags.map(tagLabel)].join(' + ');
  return (
    <EmptyState
      icon="search-off"
      title={`No groups for ${wanted}`}
      message="Be the first to start one, or try a wider search."
    >
      {createPill}
      <Pill label="Clear filters" kind="second" onPress={clearFilters} />
    </EmptyState>
  );
}
