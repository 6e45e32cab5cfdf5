import { Screen, SkeletonRows } from '../components/base';

export function BlockedPeopleScreen() {
  return (
    <Screen title="Blocked people" back>
      <SkeletonRows />
    </Screen>
  );
}
