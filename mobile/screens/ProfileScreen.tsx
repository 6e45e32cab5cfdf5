import { Screen, SkeletonRows } from '../components/base';

export function ProfileScreen() {
  return (
    <Screen title="Profile" back>
      <SkeletonRows />
    </Screen>
  );
}
