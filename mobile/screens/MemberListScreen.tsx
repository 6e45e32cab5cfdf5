import { Screen, SkeletonRows } from '../components/base';

export function MemberListScreen() {
  return (
    <Screen title="Members" back>
      <SkeletonRows />
    </Screen>
  );
}
