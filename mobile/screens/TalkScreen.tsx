import { Screen, SkeletonRows } from '../components/base';

export function TalkScreen() {
  return (
    <Screen title="Talk">
      <SkeletonRows />
    </Screen>
  );
}
