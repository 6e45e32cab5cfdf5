import { Screen, SkeletonRows } from '../components/base';

export function GroupFormScreen() {
  return (
    <Screen title="Group" back>
      <SkeletonRows />
    </Screen>
  );
}
