import { EmptyState } from '../base';

/** For a search by name that leaves nothing of a list. */
export function NoMatch({ what }: { what: string }) {
  return (
    <EmptyState
      icon="search-off"
      title={`No ${what} has that name`}
      message="Check the spelling, or try a part of the name."
    />
  );
}
