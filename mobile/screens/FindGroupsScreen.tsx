import { Screen, SkeletonRows } from '../components/base';

export function FindGroupsScreen() {
  return (
    <Screen title="Find groups" back>
      <SkeletonRows />
    </Screen>
  );
}
